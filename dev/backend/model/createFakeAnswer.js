import sharp from 'sharp';
import { findPlateVin } from '../../../functions/vin/findPlateVin.js';
import { SAMPLE_PROBLEM } from '../../samples/sampleContent.js';
import { createStudyAnswer } from './createStudyAnswer.js';
import { createTranslation, detectLanguage } from './createTranslation.js';
import { englishAnswers } from './englishAnswers.js';
import { spanishAnswers } from './spanishAnswers.js';

/** In bits. A sheet of one color has less, and any real subject has more. */
const MIN_SUBJECT_ENTROPY = 3.5;
const MAX_LABEL_CHARACTERS = 80;

function getWrittenAnswers(lang) {
  return lang === 'es' ? spanishAnswers : englishAnswers;
}

async function getSampleAnswer({ name, lang, images }) {
  const { entropy } = await sharp(await sharp(images[0]).resize(128).toBuffer()).stats();
  return entropy < MIN_SUBJECT_ENTROPY ? null : getWrittenAnswers(lang)[name];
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
  const label = text.split('\n')[0].slice(0, MAX_LABEL_CHARACTERS);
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
  // tesseract.js cannot read exponents or fractions, so a photo gets the sample problem.
  const hasSubject = (await getSampleAnswer(request)) !== null;
  return hasSubject ? solveProblem(SAMPLE_PROBLEM, options) : null;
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
