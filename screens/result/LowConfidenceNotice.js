import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { LOW_CONFIDENCE_THRESHOLD } from '../../constants/scans';

export function LowConfidenceNotice({ scan }) {
  const { t } = useTranslation();
  const confidence = scan.result?.confidence ?? 1;
  if (confidence >= LOW_CONFIDENCE_THRESHOLD) {
    return null;
  }
  return (
    <Notice
      icon="help-circle-outline"
      title={t('result.lowConfidence')}
      message={t(`modes.${scan.mode}.tip`)}
    />
  );
}
