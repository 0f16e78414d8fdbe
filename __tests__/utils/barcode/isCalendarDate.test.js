import { isCalendarDate } from '../../../utils/barcode/payloads/isCalendarDate';

test.each([
  ['2028-02-29', true],
  ['2027-02', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
])('isCalendarDate(%j) is %s', (isoDate, expected) => {
  expect(isCalendarDate(isoDate)).toBe(expected);
});
