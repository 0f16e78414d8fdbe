import { createFrameConfirmer } from '../../../utils/barcode/createFrameConfirmer';
import {
  ABSENCE_TIMEOUT_MS,
  createPresenceTracker,
} from '../../../utils/barcode/createPresenceTracker';
import { normalizeScanEvent } from '../../../utils/barcode/normalizeScanEvent';

const VCARD = 'BEGIN:VCARD\nFN:Tessa Marlow\nTEL:+12025550114\nEND:VCARD';
const FIRST_CODE = { format: 'ean13', rawValue: '9521048733169' };
const SECOND_CODE = { format: 'ean13', rawValue: '9781999304171' };

describe('normalizeScanEvent', () => {
  test.each([
    ['Android', { type: 'qr', data: 'Tessa Marlow', raw: VCARD }],
    ['iOS', { type: 'qr', data: VCARD }],
  ])('field report 1: keeps the whole vCard of an %s event', (_platform, event) => {
    expect(normalizeScanEvent(event).rawValue).toBe(VCARD);
  });

  test.each([
    { type: 'upc_a', data: '614141207336', raw: '614141207336' },
    { type: 'ean13', data: '614141207336' },
    { type: 'ean13', data: '0614141207336' },
  ])('field report 6: reports $type $data as one UPC-A', (event) => {
    expect(normalizeScanEvent(event)).toMatchObject({ format: 'upc_a', rawValue: '614141207336' });
  });

  test.each([
    ['org.iso.PDF417', 'pdf417'],
    ['org.iso.Code39', 'code39'],
    ['Codabar', 'codabar'],
    ['interleaved2of5', 'itf14'],
  ])('maps the type %s to %s', (type, expectedFormat) => {
    expect(normalizeScanEvent({ type, data: '1234' }).format).toBe(expectedFormat);
  });

  test('removes the start and stop characters of Codabar', () => {
    expect(normalizeScanEvent({ type: 'codabar', data: 'A40156B' }).rawValue).toBe('40156');
  });

  test('uses data when Android has no raw value', () => {
    expect(normalizeScanEvent({ type: 'qr', data: 'Hello', raw: 'null' }).rawValue).toBe('Hello');
  });

  test.each([
    { type: 'qr', data: 'null', raw: 'null' },
    { type: 'qr', data: null },
    { type: 'unknown', data: '1234' },
  ])('ignores %j', (event) => {
    expect(normalizeScanEvent(event)).toBeNull();
  });

  test('treats bounds without an area as missing', () => {
    const bounds = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };
    expect(normalizeScanEvent({ type: 'qr', data: 'Hello', bounds }).bounds).toBeNull();
  });
});

describe('createFrameConfirmer', () => {
  test('confirms a linear code only when it equals the previous frame', () => {
    const frames = [FIRST_CODE, SECOND_CODE, SECOND_CODE];
    expect(frames.map(createFrameConfirmer())).toEqual([false, false, true]);
  });

  test('confirms a matrix code in its first frame', () => {
    expect(createFrameConfirmer()({ format: 'qr', rawValue: 'Hello' })).toBe(true);
  });
});

describe('createPresenceTracker', () => {
  test('reports a code once while it stays in view', () => {
    const trackPresence = createPresenceTracker();
    const entries = [0, 1000, 2000, 3000].map((now) => trackPresence(FIRST_CODE, now));
    expect(entries).toEqual([true, false, false, false]);
  });

  test('reports a code again after ABSENCE_TIMEOUT_MS', () => {
    const trackPresence = createPresenceTracker();
    trackPresence(FIRST_CODE, 0);
    expect(trackPresence(FIRST_CODE, ABSENCE_TIMEOUT_MS)).toBe(true);
  });

  test('reports each of two alternating codes once', () => {
    const frames = [FIRST_CODE, SECOND_CODE, FIRST_CODE, SECOND_CODE];
    expect(frames.map(createPresenceTracker())).toEqual([true, true, false, false]);
  });
});
