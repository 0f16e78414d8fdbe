import { escapeHtml } from './escapeHtml.js';
import { splitLines } from './splitLines.js';

// Ligatures are off so that text copied out of the PDF has the same characters as the source.
const STYLE_SHEET = `
  @page { margin: 54pt; }
  body { margin: 0; font: 12pt/1.5 -apple-system, Roboto, sans-serif; font-variant-ligatures: none; }
  p { margin: 0; min-height: 1.5em; white-space: pre-wrap; overflow-wrap: break-word; }
`;

/**
 * Returns the HTML that the printer turns into a text PDF. Each line gets its own writing
 * direction. `languageCode`, when known, selects the Chinese, Japanese or Korean glyph forms.
 */
export function createTextHtml({ title, text, languageCode }) {
  const paragraphs = splitLines(text.trimEnd()).map(
    (line) => `<p dir="auto">${escapeHtml(line)}</p>`,
  );
  return `<!DOCTYPE html>
<html lang="${escapeHtml(languageCode ?? '')}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${paragraphs.join('')}</body>
</html>`;
}
