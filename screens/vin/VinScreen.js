import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStores } from '../../contexts/StoresContext';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis';
import { useConfirmDiscardVin } from './useConfirmDiscardVin';
import { useVinInput } from './useVinInput';
import { VinField } from './VinField';
import { VinPreview } from './VinPreview';

/** The route's `vin` parameter is a VIN that the camera read from a barcode. */
export function VinScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeType = useIsLargeType();
  const { scans } = useStores();
  const openAnalysis = useOpenAnalysis();
  const scannedVin = String(useLocalSearchParams().vin ?? '');
  const vinInput = useVinInput(scannedVin);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const confirmDiscard = useConfirmDiscardVin(vinInput);
  const { validVin } = vinInput;
  useLeaveGuard(confirmDiscard);

  async function openCamera() {
    if (!confirmDiscard || (await confirmDiscard())) {
      router.replace('/camera?mode=vehicle');
    }
  }

  async function decodeVin() {
    const { vin } = validVin;
    const scan = await scans.createScan({ mode: 'vehicle', title: vin, analysisInput: { vin } });
    setIsSubmitted(true);
    openAnalysis(scan.id);
  }

  // Under large type the note scrolls, so that the keyboard and the footer leave room for the field.
  const costNote = <Footnote text={t('vehicle.vin.cost')} isCentered />;
  const footer = (
    <>
      {!isLargeType && costNote}
      <Button
        label={t('vehicle.vin.decode')}
        disabled={!validVin}
        isBusy={isSubmitted}
        onPress={decodeVin}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('vehicle.vin.title')} backStyle="close" />}
      footer={footer}
    >
      <VinField vinInput={vinInput} autoFocus={scannedVin === ''} onScan={openCamera} />
      {isLargeType && costNote}
      {validVin ? (
        <VinPreview validVin={validVin} />
      ) : (
        <ListSection title={t('vehicle.vin.locations')}>
          <ListRow icon="car-outline" title={t('vehicle.vin.windshield')} />
          <ListRow icon="barcode-outline" title={t('vehicle.vin.door')} />
          <ListRow icon="document-text-outline" title={t('vehicle.vin.papers')} />
        </ListSection>
      )}
    </Screen>
  );
}
