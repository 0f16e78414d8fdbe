import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { createFiles } from '../../services/createFiles';
import { createPrinter, PRINT_TIMEOUT_MS } from '../../services/createPrinter';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const files = createFiles();
const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
let pdfUri;

beforeEach(async () => {
  pdfUri = await files.writeCacheFile('print.pdf', PDF_BYTES);
  printToFileAsync.mockReset().mockResolvedValue({ uri: pdfUri, numberOfPages: 1 });
});

afterEach(() => jest.useRealTimers());

test('returns the bytes of the PDF', async () => {
  expect(await createPrinter({ files }).createPdfFromHtml('<p>A</p>')).toEqual(PDF_BYTES);
});

test('removes the printed file', async () => {
  await createPrinter({ files }).createPdfFromHtml('<p>A</p>');

  expect(new File(pdfUri).exists).toBe(false);
});

test('passes the margins that iOS does not read from CSS', async () => {
  await createPrinter({ files }).createPdfFromHtml('<p>A</p>');

  expect(printToFileAsync.mock.calls[0][0].margins).toEqual({
    top: 54,
    right: 54,
    bottom: 54,
    left: 54,
  });
});

test('prints the next document after a hung Android call timed out', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const printer = createPrinter({ files });
  const results = Promise.allSettled([
    printer.createPdfFromHtml('A'),
    printer.createPdfFromHtml('B'),
  ]);

  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

  expect(await results).toMatchObject([{ reason: { code: 'TIMEOUT' } }, { value: PDF_BYTES }]);
});
