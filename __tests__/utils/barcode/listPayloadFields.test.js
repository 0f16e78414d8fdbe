import { listPayloadFields } from '../../../utils/barcode/listPayloadFields';
import { parseBarcodePayload } from '../../../utils/barcode/parseBarcodePayload';

function getFieldValue(rawValue, name) {
  const payload = parseBarcodePayload({ format: 'qr', rawValue });
  const fields = listPayloadFields(payload, { t: (key) => key, language: 'en' });
  return fields.find((field) => field.name === name).value;
}

test('shows the last day of an all-day event as its end', () => {
  expect(getFieldValue('BEGIN:VEVENT\nDTSTART:20270306\nDTEND:20270308', 'end')).toBe(
    'Mar 7, 2027',
  );
});

test('shows a zoned event time as written, with its zone', () => {
  const rawValue = 'BEGIN:VEVENT\nDTSTART;TZID=Asia/Tokyo:20270306T100000';
  expect(getFieldValue(rawValue, 'start')).toMatch(/10:00\sAM \(Asia\/Tokyo\)$/);
});

test('shows a GS1 date with day 00 as a month', () => {
  expect(getFieldValue('(01)09528455019275(17)271200', 'expiryDate')).toBe('December 2027');
});
