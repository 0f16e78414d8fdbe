import { QueryClient } from '@tanstack/react-query';
import { createAccountStore } from './account/createAccountStore.js';
import { createAnalysisStore } from './analysis/createAnalysisStore.js';
import { createArchiveStore } from './archive/createArchiveStore.js';
import { createBackupStore } from './backup/createBackupStore.js';
import { createBarcodeCollection } from './barcodes/createBarcodeCollection.js';
import { createLifecycle } from './createLifecycle.js';
import { createDeletionStore } from './deletion/createDeletionStore.js';
import { createDocumentStore } from './documents/createDocumentStore.js';
import { createImageImportStore } from './imageImport/createImageImportStore.js';
import { createPaletteStore } from './palettes/createPaletteStore.js';
import { createPurchaseStore } from './purchases/createPurchaseStore.js';
import { createScanStore } from './scans/createScanStore.js';
import { createSettingsStore } from './settings/createSettingsStore.js';
import { createTextExtraction } from './textExtraction/createTextExtraction.js';

/** Creates every store. createLifecycle describes `load`, `start` and `stop`. */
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
  const imageImport = createImageImportStore(core);
  const archive = createArchiveStore(core);
  const purchases = createPurchaseStore(core);
  const backup = createBackupStore(core);
  // The order of `reset`. Stores that add scans come before `scans`, so that none is added back.
  // `analysis` comes after it, so that its queue finds no next draft when a request is aborted.
  const dataStores = {
    backup,
    archive,
    documents,
    imageImport,
    purchases,
    scans,
    analysis,
    palettes,
    account,
    settings,
  };

  /** Empties each store for a data deletion, and leaves it usable. */
  async function resetStores() {
    for (const store of Object.values(dataStores)) {
      await store.reset?.();
    }
  }

  const deletion = createDeletionStore({ ...core, backup, resetStores });
  const allStores = [...Object.values(dataStores), deletion, createTextExtraction(core)];
  const lifecycle = createLifecycle(allStores, services.crashReporter);

  function stop() {
    lifecycle.stop();
    queryClient.clear();
  }

  return {
    ...dataStores,
    barcodeCollection: createBarcodeCollection(core),
    deletion,
    queryClient,
    load: lifecycle.load,
    start: lifecycle.start,
    stop,
  };
}
