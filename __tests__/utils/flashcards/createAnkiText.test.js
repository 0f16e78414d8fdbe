import { createAnkiText } from '../../../utils/flashcards/createAnkiText.js';

test('writes the headers and one tab-separated row per card', () => {
  const cards = [
    { question: '¿Qué es el ATP?', answer: 'Energía' },
    { question: '水?', answer: 'Water' },
  ];

  expect(createAnkiText('Biology', cards)).toBe(
    '#separator:tab\n#html:true\n#deck:Biology\n¿Qué es el ATP?\tEnergía\n水?\tWater\n',
  );
});

test.each([
  ['markup', '<b>x</b> & y', '&lt;b&gt;x&lt;/b&gt; &amp; y'],
  ['a tab', 'a\tb', 'a&#9;b'],
  ['a line break', 'a\r\nb', 'a<br>b'],
  ['a leading quote', '"To be', '&quot;To be'],
  ['a leading number sign', '# of protons?', '&#35; of protons?'],
  ['a sound tag', '[sound:a.mp3]', '&#91;sound:a.mp3]'],
  ['a spreadsheet formula', '=1+1', '&#61;1+1'],
])('keeps %s as text', (_description, question, expectedField) => {
  const text = createAnkiText('Deck', [{ question, answer: 'A' }]);

  expect(text.split('\n')[3]).toBe(`${expectedField}\tA`);
});

test('keeps a deck name with line breaks on one header line', () => {
  expect(createAnkiText('Notes\n#html:false', [])).toContain('#deck:Notes #html:false\n');
});
