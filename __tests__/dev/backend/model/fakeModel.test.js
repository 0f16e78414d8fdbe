import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getPorts, LOOPBACK_HOST } from '../../../../dev/backend/ports.js';
import { OCR_SAMPLE, SAMPLE_VIN } from '../../../../dev/samples/sampleContent.js';
import { createTestUser } from '../../../functions/support/createTestUser.js';
import { postCallable } from '../../../functions/support/postCallable.js';

const DEV_SERVER_URL = `http://${LOOPBACK_HOST}:${getPorts().devServer}`;
const OCR_TEXT = [OCR_SAMPLE.title, ...OCR_SAMPLE.paragraphs].join('\n\n');

async function callFunction(name, data, behavior = 'normal') {
  const requestId = randomUUID();
  await fetch(`${DEV_SERVER_URL}/model/behaviors`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ requestId, behavior }),
  });
  const reply = await postCallable(name, await createTestUser(), {
    requestId,
    timeZone: 'UTC',
    lang: 'en',
    ...data,
  });
  return reply.result?.result ?? reply.error.details;
}

async function analyzeSample(mode, { sampleName = mode, behavior, lang = 'en' } = {}) {
  const response = await fetch(`${DEV_SERVER_URL}/samples/${sampleName}`);
  const jpeg = await sharp(Buffer.from(await response.arrayBuffer()))
    .jpeg()
    .toBuffer();
  return callFunction('analyze', { mode, lang, images: [jpeg.toString('base64')] }, behavior);
}

test('reads the printed page with its paragraphs', async () => {
  expect((await analyzeSample('ocr')).text).toBe(OCR_TEXT);
});

test('reads a skewed, shadowed page', async () => {
  expect((await analyzeSample('ocr', { sampleName: 'document' })).text).toContain(
    'Olive tree in a clay pot',
  );
});

test('makes flashcards from the text of the notes', async () => {
  expect((await analyzeSample('study')).payload.flashcards).toContainEqual({
    question: 'What is pyruvate?',
    answer: 'The product of glycolysis',
  });
});

test('makes flashcards from prose without definitions', async () => {
  const { payload } = await analyzeSample('study', { sampleName: 'ocr' });

  expect(payload.flashcards[0].question).toMatch(/^Fill in the blank: Every morning/);
});

test('reads the VIN plate', async () => {
  expect((await analyzeSample('vehicle', { sampleName: 'vin' })).payload.vinDecode.vin).toBe(
    SAMPLE_VIN,
  );
});

test.each([
  ['food', 'en', 'Shoyu ramen'],
  ['food', 'es', 'Ramen shoyu'],
  ['nature', 'en', 'Monarch butterfly'],
  ['nature', 'es', 'Mariposa monarca'],
  ['product', 'en', 'Wireless over-ear headphones'],
  ['product', 'es', 'Auriculares inalámbricos de diadema'],
  ['vehicle', 'es', 'Honda Accord'],
  ['math', 'es', 'x^2 - 5x + 6 = 0'],
])('answers the %s sample in %s', async (mode, lang, expectedLabel) => {
  expect((await analyzeSample(mode, { lang })).label).toBe(expectedLabel);
});

test.each(['food', 'math', 'ocr', 'study', 'vehicle'])(
  'recognizes no %s in the red sheet',
  async (mode) => {
    expect((await analyzeSample(mode, { sampleName: 'color' })).errorCode).toBe('NOT_RECOGNIZED');
  },
);

test.each([
  ['3x + 1 = 2', 'x = 1/3', 'checked'],
  ['y² = y + 6', 'y = -2 or y = 3', 'checked'],
  ['2 + 3 × 4', '14', 'checked'],
  ['x^2 = 2', 'x = -1.414214 or x = 1.414214', 'unchecked'],
  ['x^2 = -1', 'No real solution', 'unchecked'],
])('solves the typed problem %s', async (problemText, text, verification) => {
  const { payload } = await callFunction('analyze', { mode: 'math', images: [], problemText });

  expect(payload).toMatchObject({ answer: { text }, verification });
});

test('translates the printed page into accented Spanish', async () => {
  const { translatedText } = await callFunction('translate', { text: OCR_TEXT, targetLang: 'es' });

  expect(translatedText).toMatch(/^El jardín del faro\n\nCada mañana, .* a todo el mundo\.$/s);
});

test('marks a translation that it cannot work out', async () => {
  const { translatedText } = await callFunction('translate', { text: 'Closed', targetLang: 'ja' });

  expect(translatedText).toBe('[Sample translation: 日本語]\n\nClosed');
});

test.each([
  ['error', { errorCode: 'MODEL_UNAVAILABLE' }],
  ['invalid', { errorCode: 'MODEL_OUTPUT_INVALID' }],
  ['unrecognized', { errorCode: 'NOT_RECOGNIZED' }],
  ['lowConfidence', { confidence: 0.35 }],
  ['wrongMath', { payload: { verification: 'failed' } }],
])('applies behavior=%s to its request', async (behavior, expected) => {
  expect(await analyzeSample('math', { behavior })).toMatchObject(expected);
});
