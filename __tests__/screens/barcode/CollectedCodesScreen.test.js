import { screen } from 'expo-router/testing-library';
import { listRawValues, seedBarcodeScan } from '../../support/barcodes';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

async function openCollection(count) {
  const services = createFakeServices();
  await seedBarcodeScan(services, { rawValue: 'Bolt', collection: { count, lastScannedAt: 0 } });
  return renderApp({ url: '/collected-codes', services });
}

test.each([
  ['Add one to Bolt', '1 code · 4 scans'],
  ['Subtract one from Bolt', '1 code · 2 scans'],
])('%s corrects the count', async (name, expectedSummary) => {
  await openCollection(3);

  await pressButton(name);

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test('Undo returns a removed code to the list', async () => {
  await openCollection(1);
  await pressButton('Remove Bolt from the list');

  await pressButton('Undo');

  expect(screen.getByText('1 code · 1 scan')).toBeOnTheScreen();
});

test('a new list is empty and leaves the codes in History', async () => {
  const { stores } = await openCollection(3);

  await pressButton('Start a new list');
  await pressButton('New list');

  expect(screen.getByText('No codes yet')).toBeOnTheScreen();
  expect(listRawValues(stores)).toEqual(['Bolt']);
});
