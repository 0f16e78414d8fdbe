import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { useToast } from '../../../hooks/useToast';
import { createPresenceTracker } from '../../../utils/barcode/createPresenceTracker';
import { useBarcodeScan } from './useBarcodeScan';
import { useConfirmedBarcodes } from './useConfirmedBarcodes';

/** How long the reticle stays on a saved code before Result opens or the reticle is released. */
export const RETICLE_HOLD_MS = 350;

/** Saves the codes that the camera reads. Returns the code for the reticle to close on, or null. */
export function useLiveScan({ reanalyzedScan, isContinuous, isPaused }) {
  const { clock } = useServices();
  const { barcodeCollection } = useStores();
  const { showError } = useToast();
  const { saveBarcode, showScan } = useBarcodeScan(reanalyzedScan);
  const [trackPresence] = useState(createPresenceTracker);
  const [targetBarcode, setTargetBarcode] = useState(null);
  const [lastSave, setLastSave] = useState(null);
  // A ref, because the next frame can arrive before the next render.
  const isLatchedRef = useRef(false);

  async function acceptBarcode(barcode) {
    isLatchedRef.current = !isContinuous;
    setTargetBarcode(barcode);
    try {
      const scan = await (isContinuous ? barcodeCollection.addBarcode : saveBarcode)(barcode);
      notificationAsync(NotificationFeedbackType.Success);
      setLastSave({ scan, opensResult: !isContinuous });
    } catch (error) {
      isLatchedRef.current = false;
      setTargetBarcode(null);
      showError(error);
    }
  }

  useConfirmedBarcodes((barcode) => {
    if (!isPaused && !isLatchedRef.current && trackPresence(barcode, clock.now())) {
      acceptBarcode(barcode);
    }
  });

  const finishHold = useEffectEvent(() =>
    lastSave.opensResult ? showScan(lastSave.scan) : setTargetBarcode(null),
  );
  useEffect(() => {
    const timer = lastSave && setTimeout(() => finishHold(), RETICLE_HOLD_MS);
    return () => clearTimeout(timer);
  }, [lastSave]);

  return targetBarcode;
}
