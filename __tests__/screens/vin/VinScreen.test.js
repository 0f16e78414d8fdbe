import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fillField, pressButton } from '../../support/userActions';
import { advanceTimers, renderApp } from '../../support/renderApp';

const VIN = '1HGCM82633A004352';

async function renderWithText(text) {
  const app = await renderApp({ url: '/vin' });
  fillField('VIN', text);
  return app;
}

function getDecodeButton() {
  return screen.getByRole('button', { name: 'Decode VIN' });
}

test('shows the check digit and the model year without a request', async () => {
  const { services } = await renderWithText(VIN);

  expect(screen.getByText('Check digit valid')).toBeOnTheScreen();
  expect(screen.getByText('2003')).toBeOnTheScreen();
  expect(services.backend.decodeVin).not.toHaveBeenCalled();
});

test.each([VIN.toLowerCase(), ' 1HG CM826-33A 004352\n', `VIN: ${VIN}`])(
  'decodes %j as the plain VIN',
  async (text) => {
    const { services } = await renderWithText(text);

    await pressButton('Decode VIN');

    expect(services.backend.decodeVin.mock.lastCall[0].vin).toBe(VIN);
  },
);

test('refuses an invalid character at once', async () => {
  await renderWithText('1HGQ');

  expect(screen.getByText(/^Invalid character/)).toBeOnTheScreen();
  expect(getDecodeButton()).toBeDisabled();
});

test.each([
  ['1HGCMi', /“I”.*Could it be the digit 1\?/],
  ['1HGCMO', /“O”.*Could it be the digit 0\?/],
  ['1HG*CM', /“\*”.*only digits and the letters/],
  ['1HG🚗', /“🚗”.*only digits and the letters/],
])('names the invalid character of %j', async (text, expectedMessage) => {
  await renderWithText(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('shows no length error while a VIN is being typed', async () => {
  await renderWithText('1HG');

  expect(screen.queryByText(/exactly 17 characters/)).toBeNull();
});

test('names the length of a short VIN when editing ends', async () => {
  await renderWithText('1HG');

  fireEvent(screen.getByLabelText('VIN'), 'blur');

  expect(screen.getByText('A VIN has exactly 17 characters. This one has 3.')).toBeOnTheScreen();
});

test('warns about a wrong check digit and still allows decoding', async () => {
  await renderWithText('1HGCM82643A004352');

  expect(screen.getByText(/check digit doesn't match/)).toBeOnTheScreen();
  expect(getDecodeButton()).toBeEnabled();
});

test('says that a VIN without a year code has no model year', async () => {
  await renderWithText('WBA3A51000F123456');

  expect(screen.getByText('Not in this VIN')).toBeOnTheScreen();
});

test('creates one scan on a double tap', async () => {
  const { stores } = await renderWithText(VIN);

  fireEvent.press(getDecodeButton());
  fireEvent.press(getDecodeButton());
  await advanceTimers();

  expect(stores.scans.getState().scans).toHaveLength(1);
});

test('keeps a VIN that is entered offline as a draft', async () => {
  const { services } = await renderWithText(VIN);
  act(() => services.connectivity.setOnline(false));

  await pressButton('Decode VIN');

  expect(screen.getByText('Analyze when online')).toBeOnTheScreen();
});

test('asks before a typed VIN is discarded', async () => {
  await renderWithText('1HGCM8');

  await pressButton('Close');

  expect(screen.getByText('Discard this VIN?')).toBeOnTheScreen();
});

test('asks before the camera replaces a typed VIN', async () => {
  await renderWithText('1HGCM8');

  await pressButton('Scan the barcode or plate');

  expect(screen.getByText('Discard this VIN?')).toBeOnTheScreen();
});
