import { fromByteArray } from 'base64-js';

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
  return { name: 'analyze', data: { mode: scan.mode, images: images.map(fromByteArray), lang } };
}
