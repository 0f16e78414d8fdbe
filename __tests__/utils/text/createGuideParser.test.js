import { createGuideParser } from '../../../utils/text/createGuideParser.js';

test.each([
  ['2*3*4', '2*3*4'],
  ['a*(b + c)*d', 'a*(b + c)*d'],
  ['an *important* word', 'an <em>important</em> word'],
  ['a **key** term', 'a <strong>key</strong> term'],
  ['(a), (b) and (c)', '(a), (b) and (c)'],
  ['<b>x</b>', '&lt;b&gt;x&lt;/b&gt;'],
  ['www.example.com', 'www.example.com'],
])('parses %j as %j', (markdown, expectedHtml) => {
  expect(createGuideParser().renderInline(markdown)).toBe(expectedHtml);
});
