import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../constants/tokens';
import { ResultHeading } from '../ai/ResultHeading';
import { SourcePhotos } from '../ai/SourcePhotos';
import { FlashcardList } from './FlashcardList';
import { PracticeCard } from './PracticeCard';
import { StudyGuide } from './StudyGuide';

export function StudyResult({ scan }) {
  const { t } = useTranslation();
  const { summary, payload } = scan.result;

  return (
    <>
      <ResultHeading scan={scan} summary={summary} />
      {scan.flashcards.length > 0 && <PracticeCard scan={scan} />}
      <Section title={t('study.guide')} accessory={<Caption text={t('study.guideSource')} />}>
        <Card style={styles.guide}>
          <StudyGuide markdown={payload.guide} />
        </Card>
      </Section>
      <FlashcardList scan={scan} />
      <SourcePhotos paths={scan.imageUris} />
    </>
  );
}

const styles = StyleSheet.create({
  guide: { paddingTop: SPACING.md },
});
