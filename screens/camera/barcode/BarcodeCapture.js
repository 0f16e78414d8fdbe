import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { useStores } from '../../../contexts/StoresContext';
import { useCollectedScans } from '../../../hooks/useCollectedScans';
import { useScan } from '../../../hooks/useScan';
import { CameraButton } from '../CameraButton';
import { CaptureControls } from '../CaptureControls';
import { CollectionSummary } from './CollectionSummary';
import { Reticle } from './Reticle';
import { useBarcodeImport } from './useBarcodeImport';
import { useLiveScan } from './useLiveScan';

/** With the route parameter `scanId`, the code that is read replaces that scan's result. */
export function BarcodeCapture() {
  const { t } = useTranslation();
  const router = useRouter();
  const { settings } = useStores();
  const scan = useScan(useLocalSearchParams().scanId);
  const reanalyzedScan = scan?.mode === 'barcode' ? scan : null;
  const isContinuous = useStore(settings, (state) => state.isContinuousScan) && !reanalyzedScan;
  const { collectedScans, summary } = useCollectedScans();
  const [isImporting, setIsImporting] = useState(false);

  const { importImage, isReadingSavedImage, decoderView } = useBarcodeImport({
    reanalyzedScan,
    isContinuous,
  });
  const isPaused = isImporting || isReadingSavedImage;
  const targetBarcode = useLiveScan({ reanalyzedScan, isContinuous, isPaused });

  const hasSummary = isContinuous && collectedScans.length > 0;

  function getHint() {
    if (decoderView) {
      return t('barcode.capture.reading');
    }
    if (hasSummary) {
      return null;
    }
    return t(isContinuous ? 'barcode.capture.continuousHint' : 'barcode.capture.hint');
  }

  const continuousSwitch = (
    <CameraButton
      role="switch"
      aria-checked={isContinuous}
      label={t('barcode.capture.continuousLabel')}
      text={t('barcode.capture.continuous')}
      isActive={isContinuous}
      onPress={() => settings.updateSettings({ isContinuousScan: !isContinuous })}
    />
  );
  const collectionButton = (
    <Button
      label={t('barcode.collection.title')}
      variant="plain"
      onPress={() => router.navigate('/collected-codes')}
    />
  );

  return (
    <>
      {decoderView}
      <CaptureControls
        hint={getHint()}
        backdrop={<Reticle barcode={targetBarcode} />}
        onImport={([uri]) => importImage(uri)}
        onBusyChange={setIsImporting}
        limitMessage={isReadingSavedImage && t('barcode.capture.reading')}
        isModeLocked={reanalyzedScan !== null}
        trailing={!reanalyzedScan && continuousSwitch}
        fallbackActions={collectedScans.length > 0 && collectionButton}
      >
        {hasSummary && <CollectionSummary collectedScans={collectedScans} summary={summary} />}
      </CaptureControls>
    </>
  );
}
