import { createFileName } from '../../utils/createFileName';

test.each([
  ['Lease agreement', 'Lease agreement.pdf'],
  ['Scan Jan 11, 2027, 9:05 AM', 'Scan Jan 11, 2027, 9.05 AM.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['invoice\u202efdp.exe', 'invoice fdp.exe.pdf'],
  ['Line one\nline two', 'Line one line two.pdf'],
  ['[Draft] Lease', 'Draft Lease.pdf'],
  ['Año 東京', 'Año 東京.pdf'],
  ['...', 'Kenlet.pdf'],
])('names the title %j as %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('stays within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('😀'.repeat(80), 'pdf'))).toBeLessThanOrEqual(255);
});
