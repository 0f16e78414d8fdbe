import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { createFileName } from '../utils/createFileName';
import { useToast } from './useToast';

/** None of these waits for the share sheet, whose promise can stay pending on iOS. */
export function useShare() {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const { showError, showToast } = useToast();

  async function copyText(text) {
    await setStringAsync(text);
    showToast(t('common.copied'));
  }

  function shareText(text) {
    sharing.shareText(text).catch(showError);
  }

  function shareUri(uri, mimeType) {
    sharing.shareFile({ uri, mimeType }).catch(showError);
  }

  /** Shares `bytes` as a file named after `title`. */
  async function shareFile({ title, extension, mimeType, bytes }) {
    shareUri(await files.writeCacheFile(createFileName(title, extension), bytes), mimeType);
  }

  return { copyText, shareText, shareUri, shareFile };
}
