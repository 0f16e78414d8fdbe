import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { listHexValues, seedColorScan, seedPalette } from '../../support/colors';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openResult(services = createFakeServices()) {
  const scan = await seedColorScan(services, '#D8432F');
  return { ...(await renderApp({ url: `/result/${scan.id}`, services })), scan };
}

test.each([
  ['HEX', '#D8432F'],
  ['RGB', 'rgb(216, 67, 47)'],
  ['HSL', 'hsl(7, 68%, 52%)'],
])('copies the %s code', async (notation, code) => {
  await openResult();

  await pressButton(`Copy ${notation}, ${code}`);

  expect(setStringAsync).toHaveBeenLastCalledWith(code);
});

test('shares the name and the three codes', async () => {
  const { services } = await openResult();

  await pressButton('More actions');
  await pressButton('Share as text');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Tomato red\n#D8432F\nrgb(216, 67, 47)\nhsl(7, 68%, 52%)',
  );
});

test.each([
  ['en', 'Tomato red'],
  ['es', 'Rojo tomate'],
])('shows the nearest name in %s', async (language, name) => {
  await openResult(createFakeServices({ getDeviceLanguages: () => [language] }));

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('shows the contrast against white and black', async () => {
  await openResult();

  const ratios = screen.getAllByText(/:1$/).map((text) => text.props.children);

  expect(ratios).toEqual(['4.4:1', '4.76:1']);
});

test('adds the color to a new palette', async () => {
  const { stores, scan } = await openResult();

  await pressButton('Add to palette');
  fillField('Palette name', ' Kitchen ');
  await pressButton('Create');

  expect(stores.palettes.getState().palettes).toMatchObject([
    { name: 'Kitchen', colors: [{ scanId: scan.id, hex: '#D8432F' }] },
  ]);
});

test('adds the color to an existing palette', async () => {
  const services = createFakeServices();
  const palette = await seedPalette(services, 'Kitchen', ['#14214D']);
  const { stores } = await openResult(services);

  await pressButton('Add to palette');
  await pressButton(/Kitchen/);

  expect(listHexValues(stores, palette.id)).toEqual(['#14214D', '#D8432F']);
});

test('says so when the palette already has the color', async () => {
  const services = createFakeServices();
  await seedPalette(services, 'Kitchen', ['#D8432F']);
  await openResult(services);

  await pressButton('Add to palette');
  await pressButton(/Already has this color/);

  expect(screen.getByText('Already in Kitchen')).toBeOnTheScreen();
});
