import { fromByteArray } from 'base64-js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { MAX_ANALYSIS_BYTES } from '../../functions/shared/limits.js';
import { AppError } from '../../utils/AppError.js';

function assertTotalSize(images) {
  const byteCount = images.reduce((sum, bytes) => sum + bytes.length, 0);
  if (byteCount > MAX_ANALYSIS_BYTES) {
    const message = `The images have ${byteCount} bytes; the maximum is ${MAX_ANALYSIS_BYTES}`;
    throw new AppError(ErrorCode.IMAGES_TOO_LARGE, message);
  }
}

/** The callable and its data for `scan`: a typed VIN, a typed math problem, or the photos. */
export async function createAnalysisCall(scan, { files, lang }) {
  const { vin, problemText } = scan.analysisInput ?? {};
  if (vin) {
    return { name: 'decodeVin', data: { vin, lang } };
  }
  if (problemText) {
    return { name: 'analyze', data: { mode: scan.mode, images: [], problemText, lang } };
  }
  const images = await Promise.all(scan.imageUris.map((path) => files.readFile(path)));
  assertTotalSize(images);
  return { name: 'analyze', data: { mode: scan.mode, images: images.map(fromByteArray), lang } };
}
