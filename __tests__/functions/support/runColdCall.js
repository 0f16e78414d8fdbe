// Runs one call in a new process: node runColdCall.js <function name> <data as JSON>
import { register } from 'node:module';
import { createTestUser } from './createTestUser.js';
import { MODEL_ANSWERS } from './modelAnswers.js';
import { runCallable } from './runCallable.js';

register('./recordLoadedModules.js', import.meta.url);
const { createFunctions } = await import('../../../functions/createFunctions.js');
const { createDevCoreServices } = await import('../../../dev/functions/createDevCoreServices.js');

const [functionName, dataJson] = process.argv.slice(2);
const modelClient = { generate: async ({ name }) => MODEL_ANSWERS[name] };
const functions = createFunctions({ ...createDevCoreServices(), modelClient });
await runCallable(functions[functionName], await createTestUser(), JSON.parse(dataJson));
