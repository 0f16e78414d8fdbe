import { searchLanguages } from '../../../utils/text/searchLanguages.js';

function getCodes(query, appLanguage) {
  return searchLanguages(query, appLanguage).map((language) => language.code);
}

test.each([
  [' SPAN ', ['es']],
  ['espanol', ['es']],
  ['aleman', ['de']],
  ['日本', ['ja']],
  ['klingon', []],
])('finds %j as %j', (query, expectedCodes) => {
  expect(getCodes(query, 'en')).toEqual(expectedCodes);
});

test("sorts by the name in the app's language, ignoring accents", () => {
  expect(getCodes('', 'es').slice(0, 3)).toEqual(['de', 'ar', 'bn']);
});
