import fc from 'fast-check';
import { createCorpus, searchCorpus } from '../../../utils/search/corpus';

const text = fc.stringMatching(/^[ab \n]{0,6}$/);
const word = fc.stringMatching(/^[ab]{1,3}$/);

test('finds the same texts as a check of each one', () => {
  const property = fc.property(
    fc.array(text),
    fc.array(word, { minLength: 1, maxLength: 3 }),
    (texts, words) => {
      const expected = texts.filter((candidate) => words.every((part) => candidate.includes(part)));
      expect(searchCorpus(createCorpus(texts, texts), words)).toEqual(expected);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
