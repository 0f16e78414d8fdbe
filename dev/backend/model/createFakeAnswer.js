import sharp from 'sharp';
import { MAX_TITLE_CHARACTERS } from '../../../functions/shared/limits.js';
import { findPlateVin } from '../../../functions/vin/findPlateVin.js';
import { SAMPLE_PROBLEM } from '../../samples/sampleContent.js';
import { createStudyAnswer } from './createStudyAnswer.js';
import { createTranslation, detectLanguage } from './createTranslation.js';
import { englishAnswers } from './englishAnswers.js';
import { spanishAnswers } from './spanishAnswers.js';

/** In 8-bit levels. A sheet of one color varies less, and any real subject more. */
const MIN_SUBJECT_DEVIATION = 3;
const IMAGE_CENTER = { left: 16, top: 16, width: 32, height: 32 };
const PLAIN_ARITHMETIC = /^[\d(][\d.() ]*([-+*/][\d.() ]+)+=?$/m;

function getWrittenAnswers(lang) {
  return lang === 'es' ? spanishAnswers : englishAnswers;
}

async function hasSubject(image) {
  const center = await sharp(image)
    .resize(64, 64, { fit: 'fill' })
    .extract(IMAGE_CENTER)
    .png()
    .toBuffer();
  const { channels } = await sharp(center).stats();
  return channels.some((channel) => channel.stdev >= MIN_SUBJECT_DEVIATION);
}

async function getSampleAnswer({ name, lang, images }) {
  return (await hasSubject(images[0])) ? getWrittenAnswers(lang)[name] : null;
}

async function readPages({ images, recognizeText }) {
  const pages = (await Promise.all(images.map(recognizeText))).filter((page) => page.text !== '');
  return {
    text: pages.map((page) => page.text).join('\n\n'),
    confidence: Math.min(1, ...pages.map((page) => page.confidence)),
  };
}

async function answerOcr(request) {
  const { text, confidence } = await readPages(request);
  if (text === '') {
    return null;
  }
  const label = text.split('\n')[0].slice(0, MAX_TITLE_CHARACTERS);
  const { summary } = getWrittenAnswers(request.lang).ocr;
  return { confidence, label, summary, text, sourceLang: detectLanguage(text) };
}

async function answerStudy(request) {
  return createStudyAnswer(await readPages(request), getWrittenAnswers(request.lang).study);
}

async function answerVehicle(request) {
  const { text } = await readPages(request);
  const candidates = text.split('\n').flatMap((line) => [...line.split(' '), line]);
  const vin = candidates
    .filter((candidate) => /\d{4}/.test(candidate))
    .map(findPlateVin)
    .find(Boolean);
  if (vin) {
    return { ...getWrittenAnswers(request.lang).vehicle, vin };
  }
  return getSampleAnswer(request);
}

function answerVinDetails({ text, lang }) {
  const { make, model } = JSON.parse(text).facts;
  const { vehicle, otherVehicle } = getWrittenAnswers(lang);
  const details = model === vehicle.model ? vehicle : otherVehicle;
  return { ...details, make: make ?? '', model: model ?? '' };
}

async function answerMath(request) {
  // Imported on demand, since mathjs would slow down the start of the dev server.
  const { solveProblem } = await import('./solveProblem.js');
  const options = { phrases: getWrittenAnswers(request.lang).math, isWrong: request.isWrong };
  if (request.images.length === 0) {
    return solveProblem(request.text, options);
  }
  if (!(await hasSubject(request.images[0]))) {
    return null;
  }
  // tesseract.js garbles exponents and fractions, so only plain arithmetic is read from a photo.
  const [calculation = ''] = PLAIN_ARITHMETIC.exec((await readPages(request)).text) ?? [];
  return solveProblem(calculation, options) ?? solveProblem(SAMPLE_PROBLEM, options);
}

const ANSWERER_BY_NAME = {
  food: getSampleAnswer,
  nature: getSampleAnswer,
  product: getSampleAnswer,
  ocr: answerOcr,
  study: answerStudy,
  vehicle: answerVehicle,
  vinDetails: answerVinDetails,
  math: answerMath,
  translation: createTranslation,
};

/** Returns the answer for the schema called `request.name`, or null if nothing is recognized. */
export function createFakeAnswer(request) {
  return ANSWERER_BY_NAME[request.name](request);
}
