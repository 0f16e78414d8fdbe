import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import '@mathjax/src/js/util/asyncLoad/esm.js';
import { isSafeLatex } from './isSafeLatex.js';

const MAX_WIDTH_EM = 80;
const MAX_HEIGHT_EM = 30;
const VIEW_BOX_UNITS_PER_EM = 1000;

/** Any other element needs MathJax's style sheet or a system font. */
const UNSUPPORTED_ELEMENT = /<(?!\/|(svg|g|path|rect)[ >])/;
const UNUSED_ATTRIBUTES = / (data-[\w-]+|style|role|focusable|aria-hidden)="[^"]*"/g;

const MATH_DELIMITERS = /^(\$+|\\[[(])|(\$+|\\[\])])$/g;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams'],
    formatError(_jax, error) {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: 'none', linebreaks: { inline: false } }),
});

async function convertToSvgElement(latex) {
  try {
    return adaptor.firstChild(await mathDocument.convertPromise(latex, { display: true }));
  } catch {
    // Invalid LaTeX from the model is expected; the app then shows the formula's plain text.
    return null;
  }
}

/** Returns `{ svg, widthEm, heightEm }` drawn in currentColor, or null if it cannot be typeset. */
export async function renderLatex(latex) {
  if (!isSafeLatex(latex)) {
    return null;
  }
  const element = await convertToSvgElement(latex.replace(MATH_DELIMITERS, ''));
  const viewBox = element && adaptor.getAttribute(element, 'viewBox');
  if (!viewBox) {
    return null;
  }

  const [widthEm, heightEm] = viewBox
    .split(' ')
    .slice(2)
    .map((units) => units / VIEW_BOX_UNITS_PER_EM);
  // react-native-svg cannot read these sizes, which are in ex.
  adaptor.removeAttribute(element, 'width');
  adaptor.removeAttribute(element, 'height');
  const svg = adaptor.serializeXML(element).replace(UNUSED_ATTRIBUTES, '');
  const isDrawable = svg.includes('<path') && !UNSUPPORTED_ELEMENT.test(svg);
  const hasValidSize = widthEm > 0 && widthEm <= MAX_WIDTH_EM && heightEm <= MAX_HEIGHT_EM;
  return isDrawable && hasValidSize ? { svg, widthEm, heightEm } : null;
}
