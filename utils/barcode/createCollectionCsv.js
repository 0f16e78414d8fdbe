import Papa from 'papaparse';

import { getFormatLabel } from './barcodeFormats.js';
import { getPayloadKind, parseBarcodePayload } from './parseBarcodePayload.js';

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
/** Text that a spreadsheet can convert to a number, date, time or boolean. It holds no quote. */
const CONVERTIBLE_PATTERN = /^(?=.*(\d|^true$|^false$))(?!.*:\/\/)[\w .,:/%$€£()+-]+$/i;
const MAX_STRING_LITERAL_CHARACTERS = 255;

/**
 * CSV quoting does not stop a spreadsheet from running `=1+1`, dropping the zeros of `0042` or
 * rounding a long number. A formula gets a leading apostrophe. A convertible value becomes the
 * string constant `="0042"`, which shows as the exact text and so still matches in a lookup.
 */
function createTextCell(text) {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  if (!CONVERTIBLE_PATTERN.test(text)) {
    return text;
  }
  return text.length <= MAX_STRING_LITERAL_CHARACTERS ? `="${text}"` : `'${text}`;
}

/** Returns the CSV text for scans that have a `collection`. `t` translates the headers and labels. */
export function createCollectionCsv(scans, t) {
  const fields = ['value', 'format', 'type', 'count', 'firstScanned', 'lastScanned'].map((column) =>
    t(`barcode.csv.${column}`),
  );
  const data = scans.map(({ result, collection, createdAt }) => [
    createTextCell(result.rawValue),
    getFormatLabel(result, t),
    t(`barcode.kinds.${getPayloadKind(parseBarcodePayload(result))}`),
    collection.count,
    new Date(createdAt).toISOString(),
    new Date(collection.lastScannedAt).toISOString(),
  ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { quotes: true });
}
