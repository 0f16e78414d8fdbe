import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScanStatus } from '../../../constants/scans';
import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { MAX_IMAGE_BYTES } from '../../../functions/shared/limits';
import { useGoBack } from '../../../hooks/useGoBack';
import { useOpenResult } from '../../../hooks/useOpenResult';
import { useToast } from '../../../hooks/useToast';
import { getColorName } from '../../../utils/color/getColorName';

/**
 * Returns `saveColor(sample, source)`, which saves a new scan, or into `reanalyzedScan` if that is
 * not null, and shows its Result. `source` is `{ image, point }`; a live color has none.
 */
export function useSaveColor(reanalyzedScan) {
  const { t } = useTranslation();
  const { createId, files } = useServices();
  const { scans } = useStores();
  const { showToast } = useToast();
  const openResult = useOpenResult();
  const navigation = useNavigation();
  const goBack = useGoBack();

  /** A PNG gives a re-analysis the same pixels. One over the size limit is stored as a JPEG. */
  async function storeImage(scanId, uri) {
    const bytes = await files.readUri(uri);
    return bytes.length <= MAX_IMAGE_BYTES
      ? [await scans.storeFile(scanId, 'png', bytes)]
      : scans.storePhotos(scanId, [uri]);
  }

  async function createSourceFields(scanId, source) {
    if (!source) {
      return { imageUris: [], samplePoint: null };
    }
    const { image, point } = source;
    return image.isSaved
      ? { samplePoint: point }
      : { imageUris: await storeImage(scanId, image.uri), samplePoint: point };
  }

  return async function saveColor(sample, source) {
    // The screen stays mounted while it animates out after a save.
    if (!navigation.isFocused()) {
      return;
    }
    const scanId = reanalyzedScan?.id ?? createId();
    const title = getColorName(sample.hex, t);
    const fields = { ...(await createSourceFields(scanId, source)), result: sample };

    if (reanalyzedScan) {
      await scans.updateScan(scanId, (scan) => ({
        ...fields,
        title: scan.hasCustomTitle ? scan.title : title,
      }));
      showToast(t('color.capture.updated'));
      goBack();
    } else {
      await scans.createScan({
        ...fields,
        id: scanId,
        mode: 'color',
        status: ScanStatus.DONE,
        title,
      });
      openResult(scanId);
    }
    notificationAsync(NotificationFeedbackType.Success);
  };
}
