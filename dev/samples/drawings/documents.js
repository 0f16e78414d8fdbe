import {
  defineLinearGradient,
  drawDesk,
  drawParagraphs,
  drawSheet,
  drawText,
  repeatShape,
} from './primitives.js';

const PAGE = { width: 760, height: 1075 };
const ACCENT = '#1f5c4d';
const MUTED = '#5f656d';
const INVOICE_ROWS = [
  ['Garden design and planting plan', '420.00'],
  ['Lavender, 24 plants', '168.00'],
  ['Olive tree in a clay pot', '145.00'],
  ['Raised cedar beds, 2', '310.00'],
  ['Drip irrigation kit', '96.00'],
  ['Delivery and labor', '240.00'],
];
const CARE_NOTES = [
  'Water the new beds every second morning for the first three weeks. After that, the drip line needs twenty minutes twice a week.',
  'Trim the lavender after it flowers, and never cut into the old wood. Move the olive tree to a sheltered wall before the first frost.',
  'We replace any plant that fails within twelve months of planting.',
];

function drawLetterhead(title, pageNumber) {
  return `<path d="M70 128q-4-58 54-62q4 58-54 62z" fill="${ACCENT}"/>
    ${drawText('Fern and Field', { x: 140, y: 98, size: 32, weight: 700, color: ACCENT })}
    ${drawText('18 Orchard Lane, Millbrook', { x: 140, y: 126, size: 18, color: MUTED })}
    ${drawText(title, { x: 70, y: 250, size: 54, weight: 700 })}
    ${drawText(`Page ${pageNumber} of 2`, { x: 690, y: 1020, size: 17, color: MUTED, anchor: 'end' })}`;
}

function drawShadowedPage(content, transform) {
  const shade = `${defineLinearGradient('shade', ['#0000', '#0000', '#1a120848'], { x2: 0.8 })}
    <rect width="${PAGE.width}" height="${PAGE.height}" fill="url(#shade)"/>`;
  return drawDesk() + drawSheet(content + shade, { ...PAGE, transform });
}

function drawInvoiceRow(index) {
  const [item, price] = INVOICE_ROWS[index];
  const y = 470 + index * 58;
  return `${drawText(item, { x: 86, y, size: 23 })}
    ${drawText(price, { x: 674, y, size: 23, anchor: 'end' })}
    <path d="M70 ${y + 21}H690" stroke="#d5d6d2" stroke-width="1.5"/>`;
}

export function drawInvoice() {
  const content = `${drawLetterhead('Invoice 2041', 1)}
    ${drawText('Billed to Harbor Cafe, 7 Harbor Street', { x: 70, y: 296, size: 22, color: MUTED })}
    ${drawText('Due within 30 days', { x: 70, y: 328, size: 22, color: MUTED })}
    <rect x="70" y="380" width="620" height="48" rx="6" fill="${ACCENT}"/>
    ${drawText('Item', { x: 86, y: 412, size: 21, weight: 700, color: '#fff' })}
    ${drawText('Amount', { x: 674, y: 412, size: 21, weight: 700, color: '#fff', anchor: 'end' })}
    ${repeatShape(INVOICE_ROWS.length, drawInvoiceRow)}
    ${drawText('Total', { x: 86, y: 846, size: 30, weight: 700 })}
    ${drawText('$1,379.00', { x: 674, y: 846, size: 30, weight: 700, anchor: 'end' })}
    ${drawText('Thank you for your order.', { x: 70, y: 950, size: 21, color: MUTED })}`;
  return drawShadowedPage(content, 'rotate(-6) skewX(-2.5)');
}

export function drawCareNotes() {
  const textStyle = { x: 70, y: 330, size: 25, lineLength: 52, lineHeight: 39, paragraphGap: 26 };
  const content = `${drawLetterhead('Care notes', 2)}${drawParagraphs(CARE_NOTES, textStyle)}
    <path d="M84 872c30-90 60-80 26-10s50-50 56-22 24-26 36-6 30-16 44-2 50-14 84-12"
      fill="none" stroke="#24408e" stroke-width="3.5"/>
    <path d="M70 896H360" stroke="#999" stroke-width="1.5"/>
    ${drawText('Head gardener', { x: 70, y: 928, size: 20, color: MUTED })}`;
  return drawShadowedPage(content, 'rotate(5) skewY(-2)');
}
