import { printToFileAsync } from 'expo-print';
import { createSerialQueue } from '../utils/createSerialQueue.js';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout.js';
import { readAndRemoveUri } from './readAndRemoveUri';
import { rethrowStorageError } from './rethrowStorageError';

export const PRINT_TIMEOUT_MS = 30_000;
const A4_SIZE_PT = { width: 595, height: 842 };
/** Only iOS reads these. Android reads the `@page` margins of the HTML. */
const MARGINS_PT = { top: 54, right: 54, bottom: 54, left: 54 };

export function createPrinter({ files }) {
  // Concurrent calls can hang on Android.
  const enqueue = createSerialQueue();

  function createPdfFromHtml(html) {
    return enqueue(async () => {
      const printResult = printToFileAsync({ html, ...A4_SIZE_PT, margins: MARGINS_PT });
      const { uri } = await rejectAfterTimeout(printResult, PRINT_TIMEOUT_MS);
      return readAndRemoveUri(files, uri);
    }).catch(rethrowStorageError);
  }

  return { createPdfFromHtml };
}
