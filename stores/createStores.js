import { QueryClient } from '@tanstack/react-query';
import { createAccountStore } from './account/createAccountStore.js';
import { createAnalysisStore } from './analysis/createAnalysisStore.js';
import { createArchiveStore } from './archive/createArchiveStore.js';
import { createBackupStore } from './backup/createBackupStore.js';
import { createBarcodeCollection } from './barcodes/createBarcodeCollection.js';
import { createDeletionStore } from './deletion/createDeletionStore.js';
import { createDocumentStore } from './documents/createDocumentStore.js';
import { createPaletteStore } from './palettes/createPaletteStore.js';
import { createPurchaseStore } from './purchases/createPurchaseStore.js';
import { createScanStore } from './scans/createScanStore.js';
import { createSettingsStore } from './settings/createSettingsStore.js';
import { createTextExtraction } from './textExtraction/createTextExtraction.js';

/**
 * A store may have four lifecycle methods: `load` reads what the first screen needs and never waits
 * for the network, `start` and `stop` bracket its background work, and `reset` empties it for a
 * data deletion while it stays usable.
 */
export function createStores(services) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
  const settings = createSettingsStore({ services });
  const scans = createScanStore({ services });
  const palettes = createPaletteStore({ services });
  const account = createAccountStore({ services, queryClient });
  const core = { services, queryClient, settings, scans, palettes, account };

  const analysis = createAnalysisStore(core);
  const documents = createDocumentStore(core);
  const archive = createArchiveStore(core);
  const purchases = createPurchaseStore(core);
  const backup = createBackupStore(core);
  // Producers come first, so that nothing writes to a store that has already been reset.
  const dataStores = {
    backup,
    archive,
    analysis,
    documents,
    purchases,
    scans,
    palettes,
    account,
    settings,
  };

  async function resetStores() {
    for (const store of Object.values(dataStores)) {
      await store.reset?.();
    }
  }

  const deletion = createDeletionStore({ ...core, backup, resetStores });
  const allStores = [...Object.values(dataStores), deletion, createTextExtraction(core)];

  async function startStore(store) {
    try {
      await store.start?.();
    } catch (error) {
      services.crashReporter.reportError(error);
    }
  }

  function stop() {
    allStores.forEach((store) => store.stop?.());
    queryClient.clear();
  }

  return {
    ...dataStores,
    barcodeCollection: createBarcodeCollection(core),
    deletion,
    queryClient,
    load: () => Promise.all(allStores.map((store) => store.load?.())),
    start: () => Promise.all(allStores.map(startStore)),
    stop,
  };
}
