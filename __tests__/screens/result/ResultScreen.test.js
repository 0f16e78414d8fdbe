import { screen, userEvent } from 'expo-router/testing-library';
import { AppError } from '../../../utils/AppError';
import { createAnalysisResult } from '../../support/analysisResults';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { seedScan } from '../../support/seedScan';
import { pressButton } from '../../support/userActions';

async function renderResult(fields, services = createFakeServices()) {
  const { id } = await seedScan(services, { mode: 'food', ...fields });
  const app = await renderApp({ url: `/result/${id}`, services });
  return { ...app, server: services.backend.server, getScan: () => app.stores.scans.getScan(id) };
}

async function chooseFromMenu(name) {
  await pressButton('More actions');
  await pressButton(name);
}

test('renames the scan', async () => {
  const { getScan } = await renderResult();
  await chooseFromMenu('Rename');

  await userEvent.clear(screen.getByLabelText('Title'));
  await userEvent.type(screen.getByLabelText('Title'), '  Sunday lunch ');
  await pressButton('Save');

  expect(getScan().title).toBe('Sunday lunch');
});

test('refuses a title of more than 80 characters', async () => {
  await renderResult();
  await chooseFromMenu('Rename');

  await userEvent.paste(screen.getByLabelText('Title'), 'x'.repeat(81));

  expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('marks a favorite', async () => {
  const { getScan } = await renderResult();

  await userEvent.press(screen.getByRole('switch', { name: 'Favorite' }));

  expect(getScan().favorite).toBe(true);
});

test('shows a failed save', async () => {
  const { services } = await renderResult();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new AppError('STORAGE_FULL'));

  await userEvent.press(screen.getByRole('switch', { name: 'Favorite' }));

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
});

test('restores a deleted scan with Undo', async () => {
  const { getScan } = await renderResult();
  await chooseFromMenu('Delete');

  await pressButton('Undo');

  expect(getScan()).not.toBeNull();
});

test('shares the result as text', async () => {
  const { services, getScan } = await renderResult();

  await chooseFromMenu('Share as text');

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(getScan().title));
});

test('asks before a re-analysis replaces edits', async () => {
  const { services } = await renderResult({ hasUserEdits: true });

  await chooseFromMenu('Re-analyze');

  expect(screen.getByText('Replace your changes?')).toBeOnTheScreen();
  expect(services.backend.analyze).not.toHaveBeenCalled();
});

test('shows the previous result after a failed re-analysis', async () => {
  const { server, getScan } = await renderResult();
  server.runModel.mockRejectedValue(new AppError('MODEL_UNAVAILABLE'));

  await chooseFromMenu('Re-analyze');

  expect(screen.getByText(/This is your previous result/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: getScan().title })).toBeOnTheScreen();
});

test('offers Analyze after Cancel', async () => {
  const { server } = await renderResult({ status: 'failed', errorCode: 'SERVER_ERROR' });
  server.runModel.mockReturnValue(new Promise(() => {}));
  await pressButton('Retry');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
});

test('leaves an offline draft with Done', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await renderResult({ status: 'draft', errorCode: 'NETWORK_UNAVAILABLE' }, services);

  await pressButton('Done');

  expect(screen).toHavePathname('/');
});

test('shows the timeout after 45 s', async () => {
  const { server } = await renderResult({ status: 'cancelled', errorCode: 'CANCELLED' });
  server.runModel.mockReturnValue(new Promise(() => {}));
  await pressButton('Analyze');

  await advanceTimers(45_000);

  expect(screen.getByText('That took too long')).toBeOnTheScreen();
});

test('opens Upgrade for a free user at the limit', async () => {
  const { server } = await renderResult();
  server.updateAccount({ usedToday: 10 });

  await chooseFromMenu('Re-analyze');

  expect(screen).toHavePathname('/upgrade');
});

test('shows the reset time to a Premium user at the limit', async () => {
  const services = createFakeServices();
  services.backend.server.signIn({ plan: 'premium', usedToday: 200 });
  await renderResult({ status: 'cancelled', errorCode: 'CANCELLED' }, services);

  await pressButton('Analyze');

  expect(screen.getByText(/^Limit reached, resets at 12:00/)).toBeOnTheScreen();
});

test('offers no Analyze button until the quota resets', async () => {
  const services = createFakeServices();
  services.backend.server.signIn({ plan: 'premium', usedToday: 200 });

  await renderResult({ status: 'draft', errorCode: 'QUOTA_EXCEEDED' }, services);

  expect(screen.queryByRole('button', { name: 'Analyze' })).toBeNull();
});

test('calls a result below 0.5 confidence a guess', async () => {
  await renderResult({ result: createAnalysisResult('food', { confidence: 0.49 }) });

  expect(screen.getByText('This is only a guess')).toBeOnTheScreen();
});

test('says when the scan does not exist', async () => {
  await renderApp({ url: '/result/unknown' });

  expect(screen.getByText('Scan not found')).toBeOnTheScreen();
});
