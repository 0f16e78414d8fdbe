import { removeMarkdownSyntax } from '../../../utils/text/removeMarkdownSyntax.js';

test.each([
  ['## Stages', 'Stages'],
  ['- **ATP** stores energy', '• ATP stores energy'],
  ['See [the notes](https://example.com)', 'See the notes'],
  ['![A cell](https://example.com/cell.png)', 'A cell'],
  ['> Use `x`', 'Use x'],
  ['a \\< b', 'a < b'],
  ['2*3*4 = 24', '2*3*4 = 24'],
])('turns %j into %j', (markdown, expectedText) => {
  expect(removeMarkdownSyntax(markdown)).toBe(expectedText);
});
