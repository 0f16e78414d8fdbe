const WIDTH_PX = 1200;
const HEIGHT_PX = 1600;

export const SERIF = 'Liberation Serif, Times New Roman, serif';
const SANS = 'Liberation Sans, Arial, sans-serif';
export const MONO = 'Liberation Mono, Courier New, monospace';

export function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** A repeatable value from 0 to 1, so that every render gives the same picture. */
export function getNoise(seed) {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

export function drawText(text, { x, y, size, font = SANS, color = '#22252b', ...style }) {
  const { weight = 400, anchor = 'start', spacing = 0 } = style;
  return `<text x="${x}" y="${y}" font-family="${font}" font-size="${size}" font-weight="${weight}"
    text-anchor="${anchor}" letter-spacing="${spacing}" fill="${color}">${text}</text>`;
}

/** Draws wrapped paragraphs; `paragraphGap` is added after each one. */
export function drawParagraphs(paragraphs, { lineLength, lineHeight, paragraphGap, y, ...style }) {
  const linePattern = new RegExp(`\\S.{0,${lineLength - 1}}(?=\\s|$)`, 'g');
  const shapes = [];
  let baseline = y;
  for (const paragraph of paragraphs) {
    for (const line of paragraph.match(linePattern)) {
      shapes.push(drawText(line, { ...style, y: baseline }));
      baseline += lineHeight;
    }
    baseline += paragraphGap;
  }
  return shapes.join('');
}

function drawStops(colors) {
  return repeatShape(colors.length, (index) => {
    return `<stop offset="${index / (colors.length - 1)}" stop-color="${colors[index]}"/>`;
  });
}

export function defineLinearGradient(id, colors, { x2 = 0, y2 = 1 } = {}) {
  return `<linearGradient id="${id}" x2="${x2}" y2="${y2}">${drawStops(colors)}</linearGradient>`;
}

export function defineRadialGradient(id, colors) {
  return `<radialGradient id="${id}">${drawStops(colors)}</radialGradient>`;
}

export function drawBackground(colors) {
  return `${defineLinearGradient('background', colors, { x2: 0.3 })}
    <rect width="${WIDTH_PX}" height="${HEIGHT_PX}" fill="url(#background)"/>`;
}

export function drawDesk(colors = ['#7a5236', '#4a2f1e']) {
  return `${drawBackground(colors)}
    <filter id="grain" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="0.002 0.06" numOctaves="3" seed="7"/>
      <feColorMatrix values="0 0 0 0 0.1  0 0 0 0 0.05  0 0 0 0 0  0.9 0 0 0 -0.28"/>
    </filter>
    <rect width="${WIDTH_PX}" height="${HEIGHT_PX}" filter="url(#grain)"/>`;
}

/** A sheet with a shadow, centered on the image. `content` uses the sheet's own coordinates. */
export function drawSheet(
  content,
  { width, height, transform = '', color = '#fbfaf6', radius = 3 },
) {
  return `<g transform="translate(${WIDTH_PX / 2} ${HEIGHT_PX / 2}) ${transform} translate(${-width / 2} ${-height / 2})">
    <rect x="10" y="20" width="${width}" height="${height}" opacity="0.45" filter="url(#blur16)"/>
    <rect width="${width}" height="${height}" rx="${radius}" fill="${color}"/>${content}</g>`;
}

/** Wraps shapes in an SVG document that defines the filters blur4, blur16 and blur40. */
export function createSvg(shapes) {
  const blurFilters = [4, 16, 40].map((radius) => {
    return `<filter id="blur${radius}" filterUnits="userSpaceOnUse" x="-800" y="-800" width="2400" height="2800">
      <feGaussianBlur stdDeviation="${radius}"/></filter>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}"
    stroke-linecap="round" stroke-linejoin="round">${blurFilters.join('')}${shapes}</svg>`;
}
