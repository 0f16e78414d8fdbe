import { LANGUAGES } from '../../../functions/shared/languages.js';

test('lists at least 30 distinct languages', () => {
  expect(new Set(LANGUAGES.map((language) => language.code)).size).toBeGreaterThanOrEqual(30);
});

test('sets isRtl exactly where the native name is in a right-to-left script', () => {
  const rtlScript = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

  expect(LANGUAGES.filter(({ nativeName, isRtl }) => rtlScript.test(nativeName) !== isRtl)).toEqual(
    [],
  );
});
