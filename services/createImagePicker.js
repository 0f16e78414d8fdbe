import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { ErrorCode } from '../functions/shared/errorCodes.js';
import { AppError } from '../utils/AppError.js';

/** `result` is null without a pending result, and has no assets if cancelled or failed. */
function getAssetUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

/** Uses the system picker, which needs no permission. */
export function createImagePicker() {
  async function pickImages({ limit }) {
    // The system picker reads a limit of 0 as unlimited.
    if (limit < 1) {
      return [];
    }
    try {
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
        // Otherwise iOS hands over HEIC, whose 10-bit form the manipulator cannot decode.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return getAssetUris(result).slice(0, limit);
    } catch (error) {
      throw new AppError(ErrorCode.IMAGE_UNREADABLE, 'The image picker failed', { cause: error });
    }
  }

  /** The images picked while Android had destroyed the activity. They are returned once. */
  async function getPendingImages() {
    return getAssetUris(await getPendingResultAsync());
  }

  return { pickImages, getPendingImages };
}
