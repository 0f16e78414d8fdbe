import { createChatRequest } from '../../../functions/model/createChatRequest.js';
import { createAnalysisHarness } from '../support/createAnalysisHarness.js';
import { MODEL_ANSWERS } from '../support/modelAnswers.js';

const UNPORTABLE_KEYWORD =
  /"(\$ref|\$schema|allOf|not|if|prefixItems|uniqueItems|format|pattern|(min|max)(imum|Length|Items))":/;
const FUNCTION_NAMES = { vinDetails: 'decodeVin', translation: 'translate' };

async function getJsonSchema(schemaName) {
  const harness = await createAnalysisHarness();
  await harness.callFunction(FUNCTION_NAMES[schemaName] ?? 'analyze', { mode: schemaName });
  const [modelRequest] = harness.generate.mock.lastCall;
  return createChatRequest('vision', modelRequest).response_format.json_schema.schema;
}

describe.each(Object.keys(MODEL_ANSWERS))('the %s schema', (schemaName) => {
  test('uses no keyword that self-hosted servers mishandle', async () => {
    expect(JSON.stringify(await getJsonSchema(schemaName))).not.toMatch(UNPORTABLE_KEYWORD);
  });

  test('requires isRecognized and allows no other properties', async () => {
    expect(await getJsonSchema(schemaName)).toMatchObject({
      required: expect.arrayContaining(['isRecognized']),
      additionalProperties: false,
    });
  });
});
