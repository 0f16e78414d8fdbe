import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const VENDOR_DIRECTORY = fileURLToPath(new URL('../preview/public/vendor', import.meta.url));
const LIBRARY_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'pdfjs-dist/build/pdf.min.mjs',
  'pdfjs-dist/build/pdf.worker.min.mjs',
  'zxing-wasm/reader/zxing_reader.wasm',
];

/** Copies the files that the preview loads by URL, so that it needs no CDN. */
export async function copyBrowserLibraries() {
  await mkdir(VENDOR_DIRECTORY, { recursive: true });
  for (const libraryFile of LIBRARY_FILES) {
    const sourcePath = fileURLToPath(import.meta.resolve(libraryFile));
    await copyFile(sourcePath, path.join(VENDOR_DIRECTORY, path.basename(libraryFile)));
  }
}
