import { createHash } from 'node:crypto';
import englishData from '@tesseract.js-data/eng';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { joinTextLines } from './joinTextLines.js';

/** Texture and page edges come out as lines below this confidence, of 100. */
const MIN_LINE_CONFIDENCE = 55;
const BACKGROUND_BLUR_SIGMA = 20;

async function startWorker() {
  const worker = await createWorker(englishData.code, OEM.LSTM_ONLY, {
    langPath: englishData.langPath,
    cacheMethod: 'none',
    // Without a handler, tesseract.js also rethrows a job's rejection as an uncaught exception.
    errorHandler: (error) => console.error(`tesseract.js failed: ${error}`),
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, user_defined_dpi: '200' });
  return worker;
}

/** Divides by the blurred image, which turns shadows and the desk white and keeps the ink dark. */
async function removeBackground(image) {
  const { data, info } = await sharp(image).grayscale().raw().toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: 1 };
  const background = await sharp(data, { raw })
    .blur(BACKGROUND_BLUR_SIGMA)
    .grayscale()
    .raw()
    .toBuffer();
  const pixels = data.map((value, index) =>
    Math.min(255, (255 * value) / (background[index] || 1)),
  );
  return sharp(pixels, { raw }).png({ compressionLevel: 1 }).toBuffer();
}

function isReadableLine({ text, confidence }) {
  return confidence >= MIN_LINE_CONFIDENCE && /[\p{L}\d]{2}|\d/u.test(text);
}

function toPage(blocks) {
  const lines = blocks
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter(isReadableLine);
  const confidenceSum = lines.reduce((sum, line) => sum + line.confidence, 0);
  return {
    text: joinTextLines(lines),
    confidence: lines.length === 0 ? 0 : confidenceSum / lines.length / 100,
  };
}

/** Reads English print offline. `recognizeText(imageBuffer)` returns `{ text, confidence }`. */
export function createTextRecognizer() {
  const pageByImageHash = new Map();
  let workerPromise = null;

  async function readPage(image) {
    workerPromise ??= startWorker();
    const [worker, cleanImage] = await Promise.all([workerPromise, removeBackground(image)]);
    const { data } = await worker.recognize(cleanImage, { rotateAuto: true }, { blocks: true });
    return toPage(data.blocks ?? []);
  }

  return {
    recognizeText(image) {
      const imageHash = createHash('sha256').update(image).digest('hex');
      if (!pageByImageHash.has(imageHash)) {
        pageByImageHash.set(imageHash, readPage(image));
      }
      return pageByImageHash.get(imageHash);
    },
    async stop() {
      await (await workerPromise)?.terminate();
    },
  };
}
