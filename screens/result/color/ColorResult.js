import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { Section } from '../../../components/Section';
import { ResultPhoto } from '../ResultPhoto';
import { ResultTitle } from '../ResultTitle';
import { ColorCard } from './ColorCard';
import { ContainingPalettes } from './ContainingPalettes';
import { ContrastSection } from './ContrastSection';
import { useAddToPalette } from './useAddToPalette';

export function ColorResult({ scan }) {
  const { t } = useTranslation();
  const addToPalette = useAddToPalette(scan);
  const { hex } = scan.result;

  return (
    <>
      {scan.hasCustomTitle && <ResultTitle scan={scan} />}
      <ColorCard sample={scan.result} />
      <Button icon="add" label={t('color.result.addToPalette')} onPress={addToPalette} />
      <ContainingPalettes hex={hex} />
      <ContrastSection hex={hex} />
      {scan.imageUris.length > 0 && (
        <Section title={t('color.result.sourcePhoto')}>
          <ResultPhoto scan={scan} />
        </Section>
      )}
      <Footnote text={t('color.result.approximate')} />
    </>
  );
}
