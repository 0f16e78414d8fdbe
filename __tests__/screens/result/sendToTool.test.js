import { setStringAsync } from 'expo-clipboard';
import { act, screen } from 'expo-router/testing-library';
import { getScanSearchText } from '../../../utils/results/describeScan';
import { createAnalysisResult } from '../../support/analysisResults';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { seedDocument } from '../../support/seedDocument';
import { pressButton, pressControl } from '../../support/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openToolMenu(pageCount) {
  const services = createFakeServices();
  const { id } = await seedDocument(services, { pageCount, isSaved: true });
  const app = await renderApp({ url: `/result/${id}`, services });
  await pressButton('More actions');
  await pressButton('Send to another tool');
  return { ...app, getDocument: () => app.stores.scans.getScan(id) };
}

test.each([
  [/^Extract text/, 'ocr'],
  [/^Make a study guide/, 'study'],
  [/^Solve/, 'math'],
])('%s analyzes the page in mode %s', async (name, mode) => {
  const { services } = await openToolMenu(1);

  await pressButton(name);

  expect(services.backend.analyze.mock.lastCall[0]).toMatchObject({
    mode,
    images: [expect.any(String)],
  });
});

test('asks which pages when one analysis cannot take them all', async () => {
  const { services } = await openToolMenu(7);
  await pressButton(/^Extract text/);

  await pressButton('Pages 6 to 7');

  expect(services.backend.analyze.mock.lastCall[0].images).toHaveLength(2);
});

test('makes the document searchable when the offline queue extracts its text', async () => {
  const { services, getDocument } = await openToolMenu(1);
  act(() => services.connectivity.setOnline(false));
  await pressButton(/^Extract text/);

  act(() => services.connectivity.setOnline(true));
  await advanceTimers();

  expect(getScanSearchText(getDocument())).toContain(createAnalysisResult('ocr').text);
});

describe('after a page with extracted text was deleted', () => {
  async function deleteExtractedPage() {
    const app = await openToolMenu(2);
    await pressButton(/^Extract text/);
    await pressButton('Close');
    await pressButton('Edit pages');
    await pressControl('Delete page');
    await pressControl('Delete');
    await pressControl('Save PDF');
    return app;
  }

  test('the document is no longer found by the text', async () => {
    const { getDocument } = await deleteExtractedPage();

    expect(getScanSearchText(getDocument()).trim()).toBe('');
  });

  test('the outdated text can be copied', async () => {
    await deleteExtractedPage();

    await pressButton('Copy old text');

    expect(setStringAsync).toHaveBeenLastCalledWith(createAnalysisResult('ocr').text);
  });

  test('the outdated text stays removed after a restart', async () => {
    const { services, getDocument } = await deleteExtractedPage();
    await pressButton('Remove');

    screen.unmount();
    await renderApp({ url: `/result/${getDocument().id}`, services });

    expect(screen.queryByRole('button', { name: 'Copy old text' })).toBeNull();
  });

  test('Undo restores the removed text', async () => {
    await deleteExtractedPage();
    await pressButton('Remove');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Copy old text' })).toBeOnTheScreen();
  });
});
