import * as devEntry from '../../dev/functions/index.js';
import { createFunctions } from '../../functions/createFunctions.js';
import * as releaseEntry from '../../functions/index.js';

test.each([
  ['release', releaseEntry],
  ['dev', devEntry],
])('the %s entry exports every function', (_name, entry) => {
  expect(Object.keys(entry).sort()).toEqual(Object.keys(createFunctions({})).sort());
});
