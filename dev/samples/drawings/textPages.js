import { OCR_SAMPLE, STUDY_SAMPLE } from '../sampleContent.js';
import {
  drawBackground,
  drawDesk,
  drawParagraphs,
  drawSheet,
  drawText,
  repeatShape,
  SERIF,
} from './primitives.js';

export function drawPrintedPage() {
  const content = `
    ${drawText(OCR_SAMPLE.title, { x: 80, y: 190, size: 62, weight: 700, font: SERIF })}
    ${drawParagraphs(OCR_SAMPLE.paragraphs, { x: 80, y: 310, size: 39, font: SERIF, lineLength: 46, lineHeight: 60, paragraphGap: 50 })}`;
  const sheet = drawSheet(content, {
    width: 920,
    height: 1240,
    color: '#faf6ec',
    transform: 'rotate(-0.6)',
  });
  return drawBackground(['#40606e', '#263c47']) + sheet;
}

export function drawStudyNotes() {
  const ruling = repeatShape(19, (index) => {
    return `<path d="M0 ${208 + index * 56}H920" stroke="#d3e2f2" stroke-width="2"/>`;
  });
  const content = `${ruling}<path d="M84 0V1280" stroke="#f4c4c4" stroke-width="2"/>
    <rect x="104" y="98" width="600" height="66" rx="10" fill="#fff0a0"/>
    ${drawText(STUDY_SAMPLE.title, { x: 116, y: 150, size: 58, weight: 700, color: '#1c2c66' })}
    ${drawParagraphs(STUDY_SAMPLE.paragraphs, { x: 116, y: 304, size: 37, color: '#1c2c66', lineLength: 42, lineHeight: 56, paragraphGap: 0 })}`;
  const sheet = drawSheet(content, {
    width: 920,
    height: 1280,
    radius: 18,
    transform: 'rotate(0.6)',
  });
  return drawBackground(['#4d4570', '#2c2745']) + sheet;
}

export function drawEquation() {
  const grid = repeatShape(23, (index) => {
    const offset = 20 + index * 40;
    const row = offset < 640 ? `M0 ${offset}H920` : '';
    return `<path d="M${offset} 0V640${row}" stroke="#dbe7f0" stroke-width="2"/>`;
  });
  const variable = '<tspan font-style="italic">x</tspan>';
  const equation = `${variable}² − 5${variable} + 6 = 0`;
  const content = `${grid}
    ${drawText(equation, { x: 460, y: 355, size: 118, font: SERIF, anchor: 'middle', color: '#1c2c66' })}`;
  const pencil = `<g transform="translate(330 1330) rotate(-12)">
    <rect x="10" y="6" width="640" height="34" opacity="0.4" filter="url(#blur4)"/>
    <path d="M0-18L-76 0L0 18z" fill="#ecd2a8"/><path d="M-52-6L-76 0L-52 6z" fill="#333"/>
    <rect y="-18" width="570" height="36" fill="#f5b82e"/><rect y="6" width="570" height="12" fill="#d99a14"/>
    <rect x="590" y="-18" width="60" height="36" rx="10" fill="#ee8f94"/>
    <rect x="570" y="-18" width="36" height="36" fill="#c4c8cc"/></g>`;
  return (
    drawDesk() + drawSheet(content, { width: 920, height: 640, transform: 'rotate(-1)' }) + pencil
  );
}

export function drawRedSheet() {
  return (
    drawBackground(['#e9e6e1', '#cfcac2']) +
    drawSheet('', { width: 900, height: 1240, color: '#ff0000' })
  );
}
