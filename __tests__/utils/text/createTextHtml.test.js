import { createTextHtml } from '../../../utils/text/createTextHtml.js';

function getBody(text) {
  return createTextHtml({ title: 'Note', text }).match(/<body>(.*)<\/body>/s)[1];
}

test('escapes markup in the text', () => {
  expect(getBody('<img src="a.png"> & co')).toBe(
    '<p dir="auto">&lt;img src=&quot;a.png&quot;&gt; &amp; co</p>',
  );
});

test('escapes markup in the title', () => {
  const html = createTextHtml({ title: '</title><b>', text: 'Text' });

  expect(html).toContain('<title>&lt;/title&gt;&lt;b&gt;</title>');
});

test('gives each line its own writing direction', () => {
  expect(getBody('Hello\r\nمرحبا')).toBe('<p dir="auto">Hello</p><p dir="auto">مرحبا</p>');
});

test('keeps blank lines inside the text', () => {
  expect(getBody('a\n\nb')).toBe('<p dir="auto">a</p><p dir="auto"></p><p dir="auto">b</p>');
});

test('drops trailing blank lines, which would print a blank page', () => {
  expect(getBody('a\n\n\n')).toBe('<p dir="auto">a</p>');
});

test('declares the language, which selects CJK glyph forms', () => {
  const html = createTextHtml({ title: 'Note', text: '直', languageCode: 'ja' });

  expect(html).toContain('<html lang="ja">');
});
