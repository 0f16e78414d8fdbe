import { act, screen, userEvent } from 'expo-router/testing-library';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { seedScan } from '../../support/seedScan';

test.each([
  ['Document', 'document'],
  ['QR & barcode', 'barcode'],
  ['Food', 'food'],
  ['Nature', 'nature'],
  ['Product', 'product'],
  ['Vehicle', 'vehicle'],
  ['Text', 'ocr'],
  ['Study', 'study'],
  ['Math', 'math'],
  ['Color', 'color'],
])('opens the camera from the %s tile', async (name, mode) => {
  await renderApp();

  await userEvent.press(screen.getByRole('button', { name }));

  expect(screen).toHavePathnameWithParams(`/camera?mode=${mode}`);
});

test('shows the remaining analyses', async () => {
  await renderApp();

  expect(await screen.findByText('10 of 10 left')).toBeOnTheScreen();
});

test('lists only the five latest scans', async () => {
  const services = createFakeServices();
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await seedScan(services, { title: `Note ${number}` });
  }

  await renderApp({ services });

  const titles = screen.getAllByText(/^Note \d$/).map((text) => text.props.children);
  expect(titles).toEqual(['Note 6', 'Note 5', 'Note 4', 'Note 3', 'Note 2']);
});

test('shows a notice while offline', async () => {
  const { services } = await renderApp();

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('shows the cards that are due', async () => {
  const services = createFakeServices();
  await seedScan(services, { mode: 'study' });

  await renderApp({ services });

  expect(screen.getByRole('heading', { name: 'Ready to review' })).toBeOnTheScreen();
});
