import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { useToast } from '../../../hooks/useToast';
import { useBarcodeScan } from './useBarcodeScan';
import { useImageDecoder } from './useImageDecoder';
import { useImportDialogs } from './useImportDialogs';

/** Reads the codes of a gallery image, and on mount those of the image of `reanalyzedScan`. */
export function useBarcodeImport({ reanalyzedScan, isContinuous }) {
  const { crashReporter, files } = useServices();
  const { barcodeCollection } = useStores();
  const { showError } = useToast();
  const { decodeImage, decoderView } = useImageDecoder();
  const { chooseBarcode, showProblem } = useImportDialogs();
  const { saveBarcode, showScan } = useBarcodeScan(reanalyzedScan);
  const [savedImagePath, setSavedImagePath] = useState(reanalyzedScan?.imageUris[0]);

  /** Resolves to the image's codes. If there is none, the user has been told why. */
  async function readBarcodes(uri, emptyImageProblem) {
    try {
      const barcodes = await decodeImage(uri);
      if (barcodes?.length === 0) {
        await showProblem(emptyImageProblem);
      }
      return barcodes ?? [];
    } catch (error) {
      if (error.code === undefined) {
        crashReporter.reportError(error);
      } else if (error.code !== ErrorCode.TIMEOUT) {
        throw error;
      }
      await showProblem('decoderFailed');
      return [];
    }
  }

  async function importImage(uri, emptyImageProblem = 'noCode') {
    const barcodes = await readBarcodes(uri, emptyImageProblem);
    if (barcodes.length === 0) {
      return;
    }
    notificationAsync(NotificationFeedbackType.Success);
    if (isContinuous) {
      await Promise.all(barcodes.map(barcodeCollection.addBarcode));
      return;
    }
    const barcode = await chooseBarcode(barcodes);
    if (barcode) {
      showScan(await saveBarcode(barcode, uri));
    }
  }

  const readSavedImage = useEffectEvent((path) =>
    importImage(files.getFileUri(path), 'noCodeInSavedImage')
      .catch(showError)
      .finally(() => setSavedImagePath(undefined)),
  );
  useEffect(() => {
    if (savedImagePath) {
      readSavedImage(savedImagePath);
    }
  }, [savedImagePath]);

  return { importImage, isReadingSavedImage: Boolean(savedImagePath), decoderView };
}
