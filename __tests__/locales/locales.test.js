import { readdirSync, readFileSync } from 'node:fs';
import { ErrorCode } from '../../functions/shared/errorCodes';
import { resources } from '../../locales';

const SOURCE_DIRECTORIES = ['screens', 'components', 'hooks', 'stores', 'utils'];

function flattenStrings(value, key) {
  if (typeof value === 'string') {
    return [[key, value]];
  }
  return Object.entries(value).flatMap(([childKey, child]) =>
    flattenStrings(child, key ? `${key}.${childKey}` : childKey),
  );
}

function findLiteralKeys(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap((fileName) => [
      ...readFileSync(`${directory}/${fileName}`, 'utf8').matchAll(/\bt\(\s*'([^']+)'/g),
    ])
    .map((match) => match[1]);
}

const getPlaceholders = (text) => [...new Set(text.match(/(?<={{)\w+/g))].sort();

const english = new Map(flattenStrings(resources.en.translation));
const spanish = new Map(flattenStrings(resources.es.translation));

test('Spanish has the same keys as English', () => {
  expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
});

test('each Spanish string has the placeholders of its English one', () => {
  const mismatchedKeys = [...english.keys()].filter(
    (key) => getPlaceholders(english.get(key)).join() !== getPlaceholders(spanish.get(key)).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('every key that the code names exists', () => {
  const missingKeys = SOURCE_DIRECTORIES.flatMap(findLiteralKeys).filter(
    (key) => !english.has(key) && !english.has(`${key}_other`),
  );

  expect(missingKeys).toEqual([]);
});

test('every ErrorCode has a message', () => {
  expect(Object.values(ErrorCode).filter((code) => !english.has(`errors.${code}`))).toEqual([]);
});
