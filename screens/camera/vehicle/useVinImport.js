import { useServices } from '../../../contexts/ServicesContext';
import { useImageDecoder } from '../barcode/useImageDecoder';
import { usePhotoScan } from '../photo/usePhotoScan';

/** Shorter than DECODING_TIMEOUT_MS: most vehicle photos hold no barcode, and the model follows. */
export const VIN_DECODING_TIMEOUT_MS = 5000;

/**
 * Returns `importImages(uris)` and the `decoderView` to render. `openVinBarcode(barcode)` returns
 * whether the code is a VIN; an image without such a code is analyzed as a photo.
 */
export function useVinImport(openVinBarcode) {
  const { crashReporter } = useServices();
  const { decodeImage, decoderView } = useImageDecoder({ timeoutMs: VIN_DECODING_TIMEOUT_MS });
  const { analyzePhotos } = usePhotoScan('vehicle');

  /** The model can still read an image on which the decoder fails. */
  function ignoreDecoderError(error) {
    if (error.code === undefined) {
      crashReporter.reportError(error);
    }
    return [];
  }

  async function importImages(uris) {
    const barcodes = await decodeImage(uris[0]).catch(ignoreDecoderError);
    const isCameraClosed = barcodes === null;
    if (!isCameraClosed && !barcodes.some(openVinBarcode)) {
      await analyzePhotos(uris);
    }
  }

  return { importImages, decoderView };
}
