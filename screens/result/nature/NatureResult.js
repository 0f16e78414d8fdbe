import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListSection } from '../../../components/ListSection';
import { Notice } from '../../../components/Notice';
import { SPACING } from '../../../constants/tokens';
import { ConfidenceBadge } from '../ai/ConfidenceBadge';
import { ResultHeading } from '../ai/ResultHeading';
import { TextRow } from '../ai/TextRow';
import { ResultPhoto } from '../ResultPhoto';

export function NatureResult({ scan }) {
  const { t } = useTranslation();
  const { confidence, summary, payload } = scan.result;
  const { scientificName, category, facts, lookAlikes } = payload;

  return (
    <>
      <ResultPhoto scan={scan} />
      <ResultHeading scan={scan} subtitle={scientificName}>
        <ConfidenceBadge confidence={confidence} />
        {Boolean(category) && <Badge icon="pricetag-outline" label={category} />}
      </ResultHeading>
      <Notice icon="warning" title={t('nature.safetyNote')} message={t('nature.safetyReason')} />
      {Boolean(summary) && (
        <AppText selectable style={styles.description}>
          {summary}
        </AppText>
      )}
      <ListSection title={t('nature.facts')}>
        {facts.map((fact, index) => (
          <TextRow
            key={index}
            text={fact}
            leading={<Icon name="leaf-outline" color="successText" />}
          />
        ))}
      </ListSection>
      <ListSection title={t('nature.lookAlikes')}>
        {lookAlikes.map((lookAlike, index) => (
          <TextRow
            key={index}
            text={lookAlike}
            leading={<Icon name="eye-outline" color="warningText" />}
          />
        ))}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: SPACING.xs },
});
