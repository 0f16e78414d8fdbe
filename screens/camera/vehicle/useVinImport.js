import { useServices } from '../../../contexts/ServicesContext';
import { useImageDecoder } from '../barcode/useImageDecoder';
import { usePhotoScan } from '../photo/usePhotoScan';

/**
 * Returns `importImages(uris)` and the `decoderView` to render. `openVinBarcode(barcode)` returns
 * whether the code is a VIN; an image without such a code is analyzed as a photo.
 */
export function useVinImport(openVinBarcode) {
  const { crashReporter } = useServices();
  const { decodeImage, decoderView } = useImageDecoder();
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
