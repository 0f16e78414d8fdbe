import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/Caption';
import { ListSection } from '../../components/ListSection';
import { ValueRow } from '../../components/ValueRow';

/** What `validVin` tells without the server. */
export function VinPreview({ validVin }) {
  const { t } = useTranslation();
  const { modelYear, wmi } = validVin;
  return (
    <ListSection
      title={t('vehicle.vin.preview')}
      accessory={<Caption text={t('vehicle.vin.previewSource')} />}
      footnote={modelYear && t('vehicle.vin.yearNote')}
    >
      <ValueRow
        label={t('vehicle.facts.modelYear')}
        value={modelYear ?? t('vehicle.vin.yearUnknown')}
      />
      <ValueRow label={t('vehicle.vin.manufacturerCode')} value={wmi} />
    </ListSection>
  );
}
