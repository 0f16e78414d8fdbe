import { useEffect, useEffectEvent } from 'react';
import { createFrameConfirmer } from '../../../utils/barcode/createFrameConfirmer';
import { normalizeScanEvent } from '../../../utils/barcode/normalizeScanEvent';
import { useCamera } from '../CameraContext';

/** Calls `onBarcode({ format, rawValue, bounds })` for every trusted frame, so it repeats a code. */
export function useConfirmedBarcodes(onBarcode) {
  const { subscribeToBarcodes } = useCamera();
  const handleBarcode = useEffectEvent(onBarcode);

  useEffect(() => {
    const confirmFrame = createFrameConfirmer();
    return subscribeToBarcodes((event) => {
      const barcode = normalizeScanEvent(event);
      if (barcode && confirmFrame(barcode)) {
        handleBarcode(barcode);
      }
    });
  }, [subscribeToBarcodes]);
}
