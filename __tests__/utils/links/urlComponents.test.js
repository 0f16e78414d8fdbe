import { createAmazonSearchUrl } from '../../../utils/links/createAmazonSearchUrl';
import { decodeUrlComponent, encodeUrlComponent } from '../../../utils/links/urlComponents';

test('createAmazonSearchUrl keeps URL syntax inside the query parameter', () => {
  expect(createAmazonSearchUrl(' Mug & lid #2 ')).toBe(
    'https://www.amazon.com/s?k=Mug%20%26%20lid%20%232',
  );
});

test('encodeUrlComponent replaces a lone surrogate and keeps a pair', () => {
  expect(encodeUrlComponent('\ud83d😀')).toBe('%EF%BF%BD%F0%9F%98%80');
});

test.each([
  ['caf%C3%A9', 'café'],
  ['caf%E9', 'café'],
  ['20% off%21', '20% off!'],
])('decodeUrlComponent reads %s', (text, expectedText) => {
  expect(decodeUrlComponent(text)).toBe(expectedText);
});
