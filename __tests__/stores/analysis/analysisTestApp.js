import { createAnalysisResult } from '../../support/analysisResults';
import { createPhotoUri } from '../../support/seedScan';
import { advanceTimers } from '../../support/startStores';

export const getUsedCount = ({ services }) => services.backend.server.getAccount().usedToday;

export async function createDraft({ services, stores }, mode = 'nature') {
  services.clock.advanceTime(1);
  const scan = await stores.scans.createScan(
    { mode, title: 'Draft' },
    { sourceUris: [createPhotoUri(services)] },
  );
  return scan.id;
}

/** Makes the model's next answer wait. Returns the function that releases it. */
export function holdModelAnswer({ services }) {
  let releaseAnswer;
  services.backend.server.runModel.mockImplementationOnce(
    ({ mode }) =>
      new Promise((resolve) => {
        releaseAnswer = () => resolve(createAnalysisResult(mode, { label: 'Held answer' }));
      }),
  );
  return () => releaseAnswer();
}

/** Starts an analysis whose answer waits, and resolves once the server has counted it. */
export async function startHeldAnalysis(app, scanId) {
  const releaseAnswer = holdModelAnswer(app);
  app.stores.analysis.startAnalysis(scanId);
  await advanceTimers();
  return releaseAnswer;
}
