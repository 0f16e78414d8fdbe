import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Android's answer to a second tap while its share sheet is open. */
const SHARE_IN_PROGRESS_CODE = 'ERR_SHARING_IN_PROGRESS';

/** iOS can leave these promises pending after a cancelled share, so never block the UI on them. */
export function createSharing() {
  async function shareFile({ uri, mimeType }) {
    try {
      await shareAsync(uri, { mimeType });
    } catch (error) {
      if (error.code !== SHARE_IN_PROGRESS_CODE) {
        throw error;
      }
    }
  }

  async function shareText(text) {
    await Share.share({ message: text });
  }

  return { shareFile, shareText };
}
