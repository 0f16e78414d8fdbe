import JsBarcode from 'jsbarcode';
import createQrCode from 'qrcode-generator';
import { SAMPLE_EAN13, SAMPLE_URL, SAMPLE_VIN, SAMPLE_WIFI_PAYLOAD } from '../sampleContent.js';
import {
  defineLinearGradient,
  drawBackground,
  drawDesk,
  drawSheet,
  drawText,
  MONO,
  repeatShape,
} from './primitives.js';

const INK = '#14161a';
const MUTED = '#5f656d';

function drawQrCode(payload, { x, y, size }) {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(payload);
  qrCode.make();
  const moduleCount = qrCode.getModuleCount();
  const outline = repeatShape(moduleCount ** 2, (index) => {
    const [row, column] = [Math.floor(index / moduleCount), index % moduleCount];
    return qrCode.isDark(row, column) ? `M${column} ${row}h1v1h-1z` : '';
  });
  return `<path transform="translate(${x} ${y}) scale(${size / moduleCount})" d="${outline}" fill="${INK}"/>`;
}

function drawLinearCode(payload, { format, centerX, y, moduleWidth, height }) {
  const barcode = {};
  JsBarcode(barcode, payload, { format, flat: true });
  const modules = barcode.encodings.map((encoding) => encoding.data).join('');
  const outline = repeatShape(modules.length, (index) => {
    return modules[index] === '1' ? `M${index} 0h1v1h-1z` : '';
  });
  const x = centerX - (modules.length * moduleWidth) / 2;
  return `<path transform="translate(${x} ${y}) scale(${moduleWidth} ${height})" d="${outline}" fill="${INK}"/>`;
}

function drawQrCard({ payload, title, caption, color }) {
  const content = `${drawText(title, { x: 340, y: 135, size: 64, weight: 700, anchor: 'middle', color })}
    ${drawQrCode(payload, { x: 120, y: 220, size: 440 })}
    ${drawText(caption, { x: 340, y: 775, size: 36, anchor: 'middle', color: MUTED })}`;
  return drawSheet(content, { width: 680, height: 880, radius: 36, transform: 'rotate(-3)' });
}

export function drawUrlCode() {
  const card = {
    payload: SAMPLE_URL,
    title: 'Harbor Cafe',
    caption: 'Scan for the menu',
    color: '#1f5c4d',
  };
  return drawDesk() + drawQrCard(card);
}

export function drawWifiCode() {
  const card = {
    payload: SAMPLE_WIFI_PAYLOAD,
    title: 'Guest Wi-Fi',
    caption: 'Scan to join',
    color: '#24408e',
  };
  return drawBackground(['#5b7f95', '#2f4858']) + drawQrCard(card);
}

export function drawProductCode() {
  const content = `${drawText('Rolled Oats, 500 g', { x: 380, y: 105, size: 50, weight: 700, anchor: 'middle', color: '#7a4a1c' })}
    ${drawLinearCode(SAMPLE_EAN13, { format: 'EAN13', centerX: 380, y: 160, moduleWidth: 6, height: 260 })}
    ${drawText(SAMPLE_EAN13, { x: 380, y: 485, size: 54, font: MONO, anchor: 'middle', spacing: 11 })}`;
  return (
    drawDesk(['#d2a56d', '#b08149']) +
    drawSheet(content, { width: 760, height: 560, radius: 24, transform: 'rotate(2)' })
  );
}

export function drawSeveralCodes() {
  const content = `${drawText('Harbor Cafe', { x: 430, y: 120, size: 60, weight: 700, anchor: 'middle', color: '#1f5c4d' })}
    ${drawQrCode(SAMPLE_URL, { x: 80, y: 200, size: 290 })}
    ${drawQrCode(SAMPLE_WIFI_PAYLOAD, { x: 490, y: 200, size: 290 })}
    ${drawText('Menu', { x: 225, y: 565, size: 34, anchor: 'middle', color: MUTED })}
    ${drawText('Wi-Fi', { x: 635, y: 565, size: 34, anchor: 'middle', color: MUTED })}
    ${drawLinearCode(SAMPLE_EAN13, { format: 'EAN13', centerX: 430, y: 660, moduleWidth: 5, height: 200 })}
    ${drawText(SAMPLE_EAN13, { x: 430, y: 915, size: 44, font: MONO, anchor: 'middle', spacing: 10 })}`;
  return (
    drawDesk() +
    drawSheet(content, { width: 860, height: 1000, radius: 24, transform: 'rotate(-1.5)' })
  );
}

export function drawVinPlate() {
  const rivets = [44, 856].map(
    (x) =>
      `<circle cx="${x}" cy="44" r="13" fill="#aab0b8"/><circle cx="${x}" cy="316" r="13" fill="#aab0b8"/>`,
  );
  const content = `${defineLinearGradient('metal', ['#f1f3f5', '#d3d8de', '#eceff2'], { x2: 1 })}
    <rect width="900" height="360" rx="26" fill="url(#metal)"/>${rivets.join('')}
    ${drawText('VEHICLE IDENTIFICATION NUMBER', { x: 450, y: 105, size: 32, weight: 700, anchor: 'middle', spacing: 3 })}
    ${drawText(SAMPLE_VIN, { x: 450, y: 212, size: 68, weight: 700, anchor: 'middle', spacing: 4 })}
    ${drawText('PASSENGER CAR', { x: 450, y: 290, size: 30, anchor: 'middle', spacing: 3 })}`;
  return (
    drawBackground(['#2b4c8c', '#101c38']) +
    drawSheet(content, { width: 900, height: 360, radius: 26 })
  );
}

/** The bars start with the import marker I, as they do on many door labels. */
export function drawVinBarcode() {
  const content = `${drawText('VEHICLE IDENTIFICATION NUMBER', { x: 530, y: 85, size: 32, weight: 700, anchor: 'middle', spacing: 3 })}
    ${drawLinearCode(`I${SAMPLE_VIN}`, { format: 'CODE39', centerX: 530, y: 125, moduleWidth: 3, height: 170 })}
    ${drawText(SAMPLE_VIN, { x: 530, y: 375, size: 58, weight: 700, anchor: 'middle', spacing: 5 })}`;
  return (
    drawBackground(['#2b4c8c', '#101c38']) +
    drawSheet(content, { width: 1060, height: 440, radius: 20 })
  );
}
