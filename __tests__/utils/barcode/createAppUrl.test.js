import {
  createEmailUrl,
  createMapUrl,
  createPhoneUrl,
  createSmsUrl,
} from '../../../utils/barcode/createAppUrl';
import { parseQr } from '../../support/parseQr';

test.each([
  ['+1 (202) 555-0108', 'tel:+12025550108'],
  ['+12025550108;ext=42', 'tel:+12025550108,42'],
  ['+1 202 555 0108 Ext: 42', 'tel:+12025550108,42'],
  ['+12025550108p42', 'tel:+12025550108,42'],
  ['+1 202 555 0108 FAX', 'tel:+12025550108'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['1-800-EXAMPLE', 'tel:18003926753'],
  ['*100#', 'tel:*100%23'],
])('dials %s as %s', (phoneNumber, expectedUrl) => {
  expect(createPhoneUrl(phoneNumber)).toBe(expectedUrl);
});

test.each([
  ['ios', 'sms:+1202&body=20%25%20off'],
  ['android', 'sms:+1202?body=20%25%20off'],
])('writes the SMS body for %s', (platform, expectedUrl) => {
  expect(createSmsUrl({ phoneNumber: '+1202', body: '20% off' }, platform)).toBe(expectedUrl);
});

test.each([
  ['ios', 'maps://?ll=46.5%2C7.9&q=Hut'],
  ['android', 'geo:46.5,7.9?q=Hut'],
])('opens the map app of %s', (platform, expectedUrl) => {
  expect(createMapUrl({ coordinates: '46.5,7.9', query: 'Hut' }, platform)).toBe(expectedUrl);
});

test('adds no mail header that the result does not show', () => {
  const email = parseQr('mailto:a@example.com?subject=Hi%0D%0ABcc:x&bcc=b@example.net');
  expect(createEmailUrl(email)).toBe('mailto:a@example.com?subject=Hi%20Bcc%3Ax');
});
