import { createAnalysisResult } from './analysisResults';
import { createFakeServices } from './createFakeServices';
import { renderApp } from './renderApp';
import { seedScan } from './seedScan';

/** Opens Result for a done scan of the AI `mode`. `getScan()` returns the scan as it is now. */
export async function renderAiResult(mode, resultOverrides) {
  const services = createFakeServices();
  const { id } = await seedScan(services, {
    mode,
    result: createAnalysisResult(mode, resultOverrides),
  });
  const { stores } = await renderApp({ url: `/result/${id}`, services });
  return { services, stores, getScan: () => stores.scans.getScan(id) };
}
