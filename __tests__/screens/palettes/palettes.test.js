import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { listHexValues, seedPalette } from '../../support/colors';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openPalette(hexValues = ['#FF0000', '#14214D']) {
  const services = createFakeServices();
  const palette = await seedPalette(services, 'Kitchen', hexValues);
  const app = await renderApp({ url: '/palettes', services });
  await pressButton(/^Kitchen/);
  return { ...app, palette };
}

test('lists a created palette', async () => {
  await renderApp({ url: '/palettes' });

  await pressButton('New palette');
  fillField('Palette name', 'Garden');
  await pressButton('Create');

  expect(screen.getByRole('button', { name: 'Garden, No colors yet' })).toBeOnTheScreen();
});

test.each(['   ', 'a'.repeat(41)])('refuses the name "%s"', async (name) => {
  await renderApp({ url: '/palettes' });
  await pressButton('New palette');

  fillField('Palette name', name);

  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});

test('lists a renamed palette under its new name', async () => {
  await openPalette();

  await pressButton('Rename palette');
  fillField('Palette name', 'Hall');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Hall, 2 colors' })).toBeOnTheScreen();
});

test.each([
  ['Copy as HEX', '#FF0000\n#14214D'],
  ['Copy as CSS', ':root {\n  --kitchen-1: #FF0000;\n  --kitchen-2: #14214D;\n}'],
  ['Copy Navy, #14214D', '#14214D'],
])('"%s" fills the clipboard', async (buttonName, expectedText) => {
  await openPalette();

  await pressButton(buttonName);

  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

test('removes a color', async () => {
  const { stores, palette } = await openPalette();

  await pressButton('Remove Red, #FF0000');

  expect(listHexValues(stores, palette.id)).toEqual(['#14214D']);
});

test('Undo restores a removed color', async () => {
  const { stores, palette } = await openPalette();
  await pressButton('Remove Red, #FF0000');

  await pressButton('Undo');

  expect(listHexValues(stores, palette.id)).toEqual(['#FF0000', '#14214D']);
});

test('deleting the last palette returns to the empty list', async () => {
  await openPalette();

  await pressButton('Delete palette');

  expect(screen.getByText('No palettes yet')).toBeOnTheScreen();
});

test('Undo restores a deleted palette', async () => {
  await openPalette();
  await pressButton('Delete palette');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Kitchen, 2 colors' })).toBeOnTheScreen();
});

test('an empty palette leads to the Color camera', async () => {
  await openPalette([]);

  await pressButton('Pick a color');

  expect(screen).toHavePathnameWithParams('/camera?mode=color');
});

test('an unknown paletteId shows "Palette not found"', async () => {
  await renderApp({ url: '/palettes/unknown' });

  expect(screen.getByText('Palette not found')).toBeOnTheScreen();
});
