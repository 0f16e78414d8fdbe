import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { LOW_CONFIDENCE_THRESHOLD } from '../../../constants/scans';

export function ConfidenceBadge({ confidence }) {
  const { t } = useTranslation();
  const percent = Math.round(confidence * 100);
  if (confidence < LOW_CONFIDENCE_THRESHOLD) {
    return (
      <Badge tone="warning" icon="help-circle" label={t('result.guessPercent', { percent })} />
    );
  }
  return (
    <Badge tone="success" icon="checkmark-circle" label={t('result.matchPercent', { percent })} />
  );
}
