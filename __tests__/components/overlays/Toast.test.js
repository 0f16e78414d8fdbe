import { screen, within } from 'expo-router/testing-library';
import { UNDO_TIMEOUT_MS } from '../../../constants/scans';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { seedScan } from '../../support/seedScan';
import { pressButton } from '../../support/userActions';

async function openResultMenu() {
  const services = createFakeServices();
  const scan = await seedScan(services, { mode: 'food' });
  await renderApp({ url: `/result/${scan.id}`, services });
  await pressButton('More actions');
}

test('follows the user to the next screen', async () => {
  await openResultMenu();

  await pressButton('Delete');

  expect(screen.getByText('Scan deleted')).toBeOnTheScreen();
});

test('hides after its duration', async () => {
  await openResultMenu();
  await pressButton('Delete');

  await advanceTimers(UNDO_TIMEOUT_MS);

  expect(screen.queryByText('Scan deleted')).toBeNull();
});

test('moves above a modal that opens', async () => {
  await openResultMenu();
  await pressButton('Copy as text');

  await pressButton('More actions');

  const [modal] = screen.UNSAFE_getAllByProps({ role: 'dialog' });
  expect(within(modal).getByText('Copied')).toBeOnTheScreen();
});
