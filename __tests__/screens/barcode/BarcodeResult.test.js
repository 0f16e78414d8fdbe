import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { URL as PhoneUrl } from 'expo/src/winter/url';
import barcode from '../../../locales/en/barcode.json';
import links from '../../../locales/en/links.json';
import { seedBarcodeScan } from '../../support/barcodes';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const WIFI_PAYLOAD = String.raw`WIFI:T:WPA;S:Loft;P:sky\;light\'7;;`;

async function openResult(rawValue, format) {
  const services = createFakeServices();
  const scan = await seedBarcodeScan(services, { rawValue, format });
  await renderApp({ url: `/result/${scan.id}`, services });
  return services;
}

beforeAll(() => {
  global.URL = PhoneUrl;
});

describe('links', () => {
  test('field report 2: opens an upper-case link with its path unchanged', async () => {
    const services = await openResult('HTTPS://PAY.EXAMPLE.COM/7KQ2M');

    await pressButton('Open');
    await pressButton('Open');

    expect(services.links.openUrl.mock.calls).toEqual([['https://pay.example.com/7KQ2M']]);
  });

  test('field report 3: opens the punycode host that the dialog shows', async () => {
    const services = await openResult('https://b\u0430nk.example/login');

    await pressButton('Open');
    expect(screen.getByText('xn--bnk-6cd.example')).toBeOnTheScreen();
    await pressButton('Open anyway');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://xn--bnk-6cd.example/login');
  });

  test.each([
    ['lookAlike', 'https://b\u0430nk.example'],
    ['userInfo', 'https://bank.example@example.net'],
    ['unencrypted', 'http://example.com'],
  ])('shows the %s warning', async (warning, rawValue) => {
    await openResult(rawValue);

    await pressButton('Open');

    expect(screen.getByText(links.warnings[warning])).toBeOnTheScreen();
  });

  test('opens nothing after Cancel', async () => {
    const services = await openResult('https://example.com');

    await pressButton('Open');
    await pressButton('Cancel');

    expect(services.links.openUrl).not.toHaveBeenCalled();
  });

  test('has no Open button for another scheme', async () => {
    await openResult('javascript:alert(1)');

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  test("refuses a contact's website that has another scheme", async () => {
    await openResult('MECARD:N:Ada;URL:javascript:alert(1);;');

    await pressButton(/^Website/);

    expect(screen.getByText(links.unsupported)).toBeOnTheScreen();
  });
});

describe('Wi-Fi', () => {
  test('hides the password at first', async () => {
    await openResult(WIFI_PAYLOAD);

    expect(screen.queryByText(/sky|light/)).toBeNull();
  });

  test('field report 4: the displayed and the copied password are identical', async () => {
    await openResult(WIFI_PAYLOAD);

    await pressButton(/Show password/);
    await pressButton('Copy password');

    expect(screen.getByText("sky;light'7")).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenLastCalledWith("sky;light'7");
  });

  test('searches for the network name only', async () => {
    const services = await openResult(WIFI_PAYLOAD);

    await pressButton('Search');
    await pressButton('Open');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://www.google.com/search?q=Loft');
  });
});

test('searches Amazon for the retail number of a product', async () => {
  const services = await openResult('05831904', 'upc_e');

  await pressButton('Search on Amazon');
  await pressButton('Open');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.amazon.com/s?k=058000003194');
});

test.each([
  ['Call', 'tel:+1 202 555 0108', 'tel:+12025550108'],
  ['Write message', 'SMSTO:+1202:Hi', 'sms:+1202&body=Hi'],
  ['Write email', 'MATMSG:TO:a@example.com;SUB:Hi;;', 'mailto:a@example.com?subject=Hi'],
  ['Open in Maps', 'geo:0,0?q=Hut', 'maps://?q=Hut'],
])('%s opens its app', async (name, rawValue, expectedUrl) => {
  const services = await openResult(rawValue);

  await pressButton(name);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('says so when no app handles the action', async () => {
  const services = await openResult('tel:+12025550108');
  services.links.openUrl.mockRejectedValue(new Error('No handler'));

  await pressButton('Call');

  expect(screen.getByText(links.noApp)).toBeOnTheScreen();
});

test.each([
  ['Share contact card', 'MECARD:N:Ada;;', /Ada\.vcf$/],
  ['Share calendar event', 'BEGIN:VEVENT\nSUMMARY:Fair\nEND:VEVENT', /Fair\.ics$/],
])('%s shares a named file', async (name, rawValue, expectedUri) => {
  const services = await openResult(rawValue);

  await pressButton(name);

  expect(services.sharing.shareFile.mock.calls[0][0].uri).toMatch(expectedUri);
});

test('says that Show redraws a Data Matrix as a QR code', async () => {
  await openResult('Part 17', 'datamatrix');

  await pressButton('Show');

  expect(screen.getByText(/Data Matrix is shown as a QR code/)).toBeOnTheScreen();
});

test('says that a contact has a field in a charset that it cannot decode', async () => {
  const nameLine = 'FN;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8ER=93c';

  await openResult(`BEGIN:VCARD\nVERSION:2.1\n${nameLine}\nTEL:+12025550150\nEND:VCARD`);

  expect(screen.getByText(barcode.undecodableField)).toBeOnTheScreen();
});
