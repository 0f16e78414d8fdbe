import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import { createFakeAnswer } from './createFakeAnswer.js';
import { createTextRecognizer } from './createTextRecognizer.js';

const DELAY_MS = 6000;
const LOW_CONFIDENCE = 0.35;
const BEHAVIORS = [
  'normal',
  'error',
  'hang',
  'delay',
  'invalid',
  'unrecognized',
  'lowConfidence',
  'wrongMath',
];

function parseChatRequest({ messages: [systemMessage, userMessage], response_format: format }) {
  const imageParts = userMessage.content.filter((part) => part.type === 'image_url');
  return {
    name: format.json_schema.name,
    lang: /^Answer language: .* \(([\w-]+)\)\.$/m.exec(systemMessage.content)[1],
    text: userMessage.content.find((part) => part.type === 'text').text,
    images: imageParts.map((part) => Buffer.from(part.image_url.url.split(',')[1], 'base64')),
  };
}

async function createContent(modelRequest, { behavior, recognizeText }) {
  if (behavior === 'invalid') {
    return 'This is prose, not the requested JSON.';
  }
  const isWrong = behavior === 'wrongMath';
  const answer =
    behavior === 'unrecognized'
      ? null
      : await createFakeAnswer({ ...modelRequest, isWrong, recognizeText });
  const overrides = behavior === 'lowConfidence' ? { confidence: LOW_CONFIDENCE } : {};
  return JSON.stringify({ isRecognized: answer !== null, ...answer, ...overrides });
}

/**
 * A chat-completions server for the production model client. `POST /model/behaviors` sets a fault
 * for one requestId, so that parallel flows do not affect each other.
 */
export function createFakeModel() {
  const behaviorByRequestId = new Map();
  const { recognizeText, stop } = createTextRecognizer();

  function setBehavior(request, response) {
    const { requestId, behavior } = request.body;
    if (!BEHAVIORS.includes(behavior)) {
      response.status(400).json({ error: `behavior=${behavior} is not one of ${BEHAVIORS}` });
      return;
    }
    behaviorByRequestId.set(requestId, behavior);
    response.json({});
  }

  async function completeChat(request, response) {
    const behavior = behaviorByRequestId.get(request.get('X-Request-Id'));
    if (behavior === 'hang') {
      return;
    }
    if (behavior === 'error') {
      response.status(500).json({ error: { message: 'behavior=error' } });
      return;
    }
    if (behavior === 'delay') {
      await sleep(DELAY_MS);
    }
    const content = await createContent(parseChatRequest(request.body), {
      behavior,
      recognizeText,
    });
    response.json({
      choices: [{ finish_reason: 'stop', message: { role: 'assistant', content } }],
    });
  }

  const router = Router()
    .post('/model/behaviors', setBehavior)
    .post('/v1/chat/completions', completeChat);
  return { router, stop };
}
