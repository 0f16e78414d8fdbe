import { screen } from 'expo-router/testing-library';
import { seedBarcodeScan } from '../support/barcodes';
import { createFakeServices } from '../support/createFakeServices';
import { renderApp } from '../support/renderApp';
import { seedScan } from '../support/seedScan';
import { setFontScale } from '../support/setFontScale';
import { pressButton, pressControl } from '../support/userActions';

const SEARCH_LABEL = 'Search titles and scanned text';

let services;

async function startSelection() {
  await seedScan(services, { mode: 'food', title: 'Soup' });
  await renderApp({ url: '/history', services });
  await pressButton('Select scans');
}

beforeEach(() => {
  services = createFakeServices();
  setFontScale(2);
});

test('History hides the search field during selection', async () => {
  await startSelection();

  expect(screen.queryByLabelText(SEARCH_LABEL)).not.toBeOnTheScreen();
});

test('History shows the search field again after selection', async () => {
  await startSelection();

  await pressButton('Done');

  expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
});

test('History selects all scans', async () => {
  await startSelection();

  await pressButton('Select all');

  expect(screen.getByRole('checkbox', { name: /^Soup,/ })).toBeChecked();
});

test('the Document camera shows the page count on its Next button', async () => {
  await renderApp({ url: '/camera?mode=document', services });

  await pressControl('Take photo');

  expect(screen.getByRole('button', { name: 'Next, 1 page' })).toHaveTextContent(/1$/);
});

test('a barcode result does not truncate a value that only its headline shows', async () => {
  const rawValue = 'Return trays to the counter beside the kitchen entrance before eight, please.';
  const scan = await seedBarcodeScan(services, { rawValue });

  await renderApp({ url: `/result/${scan.id}`, services });

  expect(screen.getByText(rawValue)).not.toHaveProp('numberOfLines');
});

test('a dialog runs the action that scrolls with its content', async () => {
  const scan = await seedBarcodeScan(services, { rawValue: 'http://example.com/' });
  await renderApp({ url: `/result/${scan.id}`, services });
  await pressButton('Open');

  await pressButton('Open anyway');

  expect(services.links.openUrl).toHaveBeenCalledWith('http://example.com/');
});
