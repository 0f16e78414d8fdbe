import { MODES } from '../../constants/modes';
import { ScanStatus } from '../../constants/scans';
import { createScanStore } from '../../stores/scans/createScanStore';
import { applyAnalysisResult } from '../../utils/scans/applyAnalysisResult';
import { createAnalysisResult } from './analysisResults';
import { createSolidPng } from './createFakeImages';

/** A temporary file with a real image, as the camera or the picker returns it. */
export function createPhotoUri(services, imageOptions) {
  return services.files.addCacheFile('photo.png', createSolidPng(imageOptions));
}

/**
 * Stores a scan with one photo, before the app launches. It is done, and for an AI mode it has a
 * sample result, unless `fields` set `status` or `result`.
 */
export async function seedScan(services, { mode = 'ocr', result, ...fields } = {}) {
  const isAnalyzed = MODES[mode].isAi && (result !== undefined || fields.status === undefined);
  const resultFields = isAnalyzed
    ? applyAnalysisResult({ title: mode }, result ?? createAnalysisResult(mode), services.createId)
    : { result: result ?? null };
  services.clock.advanceTime(1);
  const sourceUri = createPhotoUri(services);
  const scan = await createScanStore({ services }).createScan(
    { mode, title: `${mode} scan`, status: ScanStatus.DONE, ...resultFields, ...fields },
    { sourceUris: [sourceUri] },
  );
  await services.files.removeUri(sourceUri);
  return scan;
}
