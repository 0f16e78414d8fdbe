import { jest } from '@jest/globals';
import { z } from 'zod';
import { createChatResponse } from '../support/modelAnswers.js';
import { startScriptedModelServer } from '../support/startScriptedModelServer.js';

const SCHEMA = z.object({ isRecognized: z.boolean(), label: z.string().min(1).max(40) });
const ANSWER = { isRecognized: true, label: 'Ramen' };
const ANSWER_JSON = JSON.stringify(ANSWER);
const MODEL_REQUEST = {
  name: 'food',
  prompt: 'Name it.',
  schema: SCHEMA,
  images: ['/9j/'],
  requestId: 'request',
};

async function generateWith(handler, { signal = new AbortController().signal, ...settings } = {}) {
  const { modelClient, stop } = await startScriptedModelServer(handler, settings);
  return modelClient.generate({ ...MODEL_REQUEST, signal }).finally(stop);
}

function respondWith(body, status = 200) {
  return (_request, response) => response.status(status).send(body);
}

async function captureRequest(settings) {
  const handler = jest.fn(respondWith(createChatResponse(ANSWER_JSON)));
  await generateWith(handler, settings);
  return handler.mock.lastCall[0];
}

describe('request', () => {
  test('asks for strict JSON without streaming', async () => {
    expect((await captureRequest()).body).toMatchObject({
      model: 'vision',
      stream: false,
      response_format: { type: 'json_schema', json_schema: { name: 'food', strict: true } },
    });
  });

  test('sends an image as a data URL', async () => {
    expect((await captureRequest()).body.messages[1].content).toContainEqual({
      type: 'image_url',
      image_url: { url: 'data:image/jpeg;base64,/9j/' },
    });
  });

  test('repeats the schema in the prompt', async () => {
    const { body } = await captureRequest();

    expect(body.messages[0].content).toContain(
      JSON.stringify(body.response_format.json_schema.schema),
    );
  });

  test.each([
    ['secret', 'Bearer secret'],
    [undefined, undefined],
  ])('sends apiKey=%s as the Authorization header %s', async (apiKey, expected) => {
    expect((await captureRequest({ apiKey })).headers.authorization).toBe(expected);
  });

  test.each(['', '/', '/v1/', '/v1/chat/completions'])(
    'accepts a base URL ending in "%s"',
    async (basePath) => {
      expect((await captureRequest({ basePath })).originalUrl).toBe('/v1/chat/completions');
    },
  );

  test('sends nothing over plain HTTP in the release', async () => {
    const handler = jest.fn();

    await expect(generateWith(handler, { allowsHttp: false })).rejects.toThrow(
      'MODEL_BASE_URL must be an HTTPS URL',
    );
    expect(handler).not.toHaveBeenCalled();
  });
});

describe('response', () => {
  test.each([
    ['bare JSON', ANSWER_JSON],
    ['a code fence', `\`\`\`json\n${ANSWER_JSON}\n\`\`\``],
    ['a think block with braces', `<think>Maybe {"label": "Pho"}</think>\n${ANSWER_JSON}`],
    ['a think block without its opening tag', `Maybe {pho}.</think>${ANSWER_JSON}`],
  ])('reads the answer from %s', async (_name, content) => {
    expect(await generateWith(respondWith(createChatResponse(content)))).toEqual(ANSWER);
  });

  test('keeps a think tag that is part of the scanned text', async () => {
    const answer = { ...ANSWER, label: '<think>a</think> ```' };

    expect(await generateWith(respondWith(createChatResponse(JSON.stringify(answer))))).toEqual(
      answer,
    );
  });

  test.each([
    ['finish_reason=length', createChatResponse(ANSWER_JSON, { finishReason: 'length' })],
    ['prose', createChatResponse('It is ramen.')],
    ['null content', createChatResponse(null)],
    ['a missing field', createChatResponse('{"isRecognized":true}')],
    [
      'a field out of bounds',
      createChatResponse(JSON.stringify({ ...ANSWER, label: 'a'.repeat(41) })),
    ],
    ['no choices', '{"choices":[]}'],
    ['an HTML page', '<html></html>'],
    ['a body over 1 MB', createChatResponse(ANSWER_JSON + ' '.repeat(1024 * 1024))],
  ])('rejects %s as MODEL_OUTPUT_INVALID', async (_name, body) => {
    await expect(generateWith(respondWith(body))).rejects.toMatchObject({
      code: 'MODEL_OUTPUT_INVALID',
    });
  });

  test('keeps malformed content out of the error', async () => {
    const error = await generateWith(respondWith(createChatResponse('{private}'))).catch(
      (reason) => reason,
    );

    expect([error.message, error.cause]).toEqual(['The model answer is not JSON', undefined]);
  });

  test.each([
    ['a refusal', createChatResponse(null, { refusal: 'I cannot help with that.' })],
    [
      'isRecognized=false with empty fields',
      createChatResponse('{"isRecognized":false,"label":""}'),
    ],
  ])('rejects %s as NOT_RECOGNIZED', async (_name, body) => {
    await expect(generateWith(respondWith(body))).rejects.toMatchObject({ code: 'NOT_RECOGNIZED' });
  });

  test.each([400, 401, 429, 500, 503])('rejects status %i as MODEL_UNAVAILABLE', async (status) => {
    await expect(generateWith(respondWith('{}', status))).rejects.toMatchObject({
      code: 'MODEL_UNAVAILABLE',
    });
  });

  test('does not follow a redirect', async () => {
    const redirectRequest = (_request, response) => response.redirect(307, '/elsewhere');

    await expect(generateWith(redirectRequest)).rejects.toThrow('status=307');
  });

  test('rejects a dropped connection as MODEL_UNAVAILABLE', async () => {
    await expect(generateWith((request) => request.socket.destroy())).rejects.toMatchObject({
      code: 'MODEL_UNAVAILABLE',
    });
  });

  test('rejects a body that stalls past the deadline as TIMEOUT', async () => {
    const controller = new AbortController();
    const stallBody = (_request, response) =>
      response.write('{"choices":', () => controller.abort());

    await expect(generateWith(stallBody, { signal: controller.signal })).rejects.toMatchObject({
      code: 'TIMEOUT',
    });
  });
});
