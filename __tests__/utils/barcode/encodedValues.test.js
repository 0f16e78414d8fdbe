import { parseQr } from '../../support/parseQr';

const SHIFT_JIS_NAME_LINE = 'FN;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8ER=93c';

function parseVCard(...lines) {
  return parseQr(['BEGIN:VCARD', 'VERSION:2.1', ...lines, 'END:VCARD'].join('\r\n'));
}

test.each([
  ['Windows-1250', '=A3ukasz Dvo=F8=E1k', 'Łukasz Dvořák'],
  ['windows-1251', '=C8=E2=E0=ED', 'Иван'],
  ['CP1251', '=C8=E2=E0=ED', 'Иван'],
  ['"Windows-1252"', 'O=92Neil', 'O’Neil'],
  ['Windows-1254', 'I=FE=FDk', 'Işık'],
  ['Windows-1255', '=E3=F0=E4', 'דנה'],
  ['ISO-8859-1', 'O=92Neil', 'O’Neil'],
  ['ISO-8859-2', '=A9imon', 'Šimon'],
  ['ISO8859-7', '=C6=F9=DE', 'Ζωή'],
  ['ISO-8859-9', 'I=FE=FDk', 'Işık'],
  ['ISO-8859-15', 'C=BDur', 'Cœur'],
  ['KOI8-R', '=E9=D7=C1=CE', 'Иван'],
  ['UTF8', 'Zo=C3=AB', 'Zoë'],
  ['SHIFT_JIS', 'Taro=20Yamada', 'Taro Yamada'],
])('decodes the quoted-printable %s value %s', (charset, value, expectedName) => {
  const line = `FN;CHARSET=${charset};ENCODING=QUOTED-PRINTABLE:${value}`;
  expect(parseVCard(line).name).toBe(expectedName);
});

test('joins a soft line break that has trailing spaces', () => {
  expect(parseVCard('FN;QUOTED-PRINTABLE:Ada=20=  ', 'Fenwick').name).toBe('Ada Fenwick');
});

test('decodes a Western European value without a CHARSET', () => {
  expect(parseVCard('FN;QUOTED-PRINTABLE:Gr=F6=DFe').name).toBe('Größe');
});

test.each([
  ['UTF-8', 'FN;CHARSET=UTF-8;ENCODING=BASE64:Wm/Dqw==', 'Zoë'],
  ['Windows-1251', 'FN;ENCODING=BASE64;CHARSET=Windows-1251:yOLg7Q==', 'Иван'],
  ['a bare parameter', 'FN;BASE64:Wm/Dqw==', 'Zoë'],
  ['the parameter of vCard 3.0', 'FN;ENCODING=b:Wm/Dqw==', 'Zoë'],
  ['folded lines', 'FN;ENCODING=BASE64:\r\n  Wm/D\r\n  qw==\r\n', 'Zoë'],
  ['components', 'N;ENCODING=BASE64:RmVud2ljaztBZGE=', 'Ada Fenwick'],
])('decodes a base64 name with %s', (_description, line, expectedName) => {
  expect(parseVCard(line).name).toBe(expectedName);
});

test.each([
  ['Shift_JIS', SHIFT_JIS_NAME_LINE],
  ['base64 Shift_JIS', 'FN;CHARSET=SHIFT_JIS;ENCODING=BASE64:jlKTYw=='],
  ['ISO-2022-JP', 'FN;CHARSET=ISO-2022-JP;QUOTED-PRINTABLE:=1B$B;3ED=1B(B'],
  ['UTF-16', 'FN;CHARSET=UTF-16BE;BASE64:dTBOLQ=='],
  ['an unknown charset', 'FN;CHARSET=X-OTHER;QUOTED-PRINTABLE:Zo=EB'],
  ['invalid UTF-8', 'FN;CHARSET=UTF-8;QUOTED-PRINTABLE:=C8=E2=E0=ED'],
  ['Windows-1251 without a CHARSET', 'FN;QUOTED-PRINTABLE:=C8=E2=E0=ED'],
  ['Shift_JIS without a CHARSET', 'FN;QUOTED-PRINTABLE:=8ER=93c'],
  ['invalid base64', 'FN;ENCODING=BASE64:Wm*D'],
])('omits a name in %s and keeps the other fields', (_description, line) => {
  expect(parseVCard(line, 'TEL:+12025550125')).toMatchObject({
    name: null,
    phoneNumbers: ['+12025550125'],
  });
});

test('reads the name from N when FN is undecodable', () => {
  expect(parseVCard(SHIFT_JIS_NAME_LINE, 'N:Yamada;Taro').name).toBe('Taro Yamada');
});

test('treats a card with only undecodable fields as a contact', () => {
  expect(parseVCard(SHIFT_JIS_NAME_LINE)).toMatchObject({ contentType: 'contact', name: null });
});

test('decodes the summary of an event', () => {
  const rawValue = 'BEGIN:VEVENT\nSUMMARY;CHARSET=Windows-1251;QUOTED-PRINTABLE:=C1=E0=EB';
  expect(parseQr(rawValue).summary).toBe('Бал');
});
