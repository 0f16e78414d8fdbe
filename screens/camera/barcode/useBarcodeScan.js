import { useTranslation } from 'react-i18next';
import { useStores } from '../../../contexts/StoresContext';
import { useGoBack } from '../../../hooks/useGoBack';
import { useOpenResult } from '../../../hooks/useOpenResult';
import { useToast } from '../../../hooks/useToast';
import { isSameBarcode } from '../../../utils/barcode/barcodeFormats';
import { createBarcodeScanFields } from '../../../utils/barcode/createBarcodeScanFields';

/** Saves one code as a new scan, or into `reanalyzedScan` if that is not null. */
export function useBarcodeScan(reanalyzedScan) {
  const { t } = useTranslation();
  const { scans } = useStores();
  const { showToast } = useToast();
  const openResult = useOpenResult();
  const goBack = useGoBack();

  /** A different code from the live camera makes the saved image obsolete. */
  async function getImageFields(scan, sourceUri) {
    if (!sourceUri) {
      return { imageUris: [], thumbnailUri: null };
    }
    const { imageUri, thumbnailUri } = await scans.storeImage(scan.id, sourceUri);
    return { imageUris: [imageUri], thumbnailUri };
  }

  async function replaceBarcode(scan, barcode, sourceUri) {
    if (isSameBarcode(scan.result, barcode)) {
      showToast(t('barcode.import.unchanged'));
      return scan;
    }
    const { title, result } = createBarcodeScanFields(barcode);
    const imageFields = await getImageFields(scan, sourceUri);
    await scans.updateScan(scan.id, (current) => ({
      ...imageFields,
      result,
      title: current.hasCustomTitle ? current.title : title,
    }));
    showToast(t('barcode.import.updated'));
    return scan;
  }

  /** Resolves to the scan. `sourceUri` is the decoded image; a live code has none. */
  function saveBarcode(barcode, sourceUri) {
    if (reanalyzedScan) {
      return replaceBarcode(reanalyzedScan, barcode, sourceUri);
    }
    const sourceUris = sourceUri ? [sourceUri] : [];
    return scans.createScan(createBarcodeScanFields(barcode), { sourceUris });
  }

  function showScan(scan) {
    if (reanalyzedScan) {
      goBack();
    } else {
      openResult(scan.id);
    }
  }

  return { saveBarcode, showScan };
}
