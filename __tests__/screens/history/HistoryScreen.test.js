import { act, fireEvent, screen, userEvent } from 'expo-router/testing-library';
import { unzipSync } from 'fflate';
import { createAnalysisResult } from '../../support/analysisResults';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { seedDocument } from '../../support/seedDocument';
import { seedScan } from '../../support/seedScan';
import { fillField, pressButton } from '../../support/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

let services;
const renderHistory = () => renderApp({ url: '/history', services });
const queryRow = (title) => screen.queryByRole('button', { name: new RegExp(`^${title},`) });
const pressCheckbox = (name) => userEvent.press(screen.getByRole('checkbox', { name }));

async function selectScans(...titles) {
  await pressButton('Select scans');
  for (const title of titles) {
    await pressCheckbox(new RegExp(`^${title},`));
  }
}

async function search(query) {
  fillField('Search titles and scanned text', query);
  await advanceTimers(100);
}

beforeEach(() => {
  services = createFakeServices();
});

test('leads from the empty state to Home', async () => {
  await renderHistory();

  await pressButton('Start scanning');

  expect(screen).toHavePathname('/');
});

test('renders only the first rows of a long history', async () => {
  for (let index = 0; index < 100; index += 1) {
    await seedScan(services, { mode: 'food', title: 'Soup' });
  }

  await renderHistory();

  expect(screen.getAllByRole('button', { name: /^Soup,/ }).length).toBeLessThan(30);
});

describe('with three scans', () => {
  let soup;

  beforeEach(async () => {
    soup = await seedScan(services, { mode: 'food', title: 'Soup', favorite: true });
    services.clock.advanceTime(DAY_MS);
    await seedScan(services, {
      title: 'Lease',
      result: createAnalysisResult('ocr', { text: 'Page one. The depósito is due in May.' }),
    });
    await seedScan(services, { mode: 'study', title: 'Cells' });
  });

  test('groups them by day', async () => {
    await renderHistory();

    const days = screen
      .getAllByRole('heading', { name: /day$/ })
      .map((heading) => heading.props.children);
    expect(days).toEqual(['Today', 'Yesterday']);
  });

  test.each([
    ['Favorites', 'Soup'],
    ['Text', 'Lease'],
    ['To review', 'Cells'],
  ])('filters by %s', async (filterName, expectedTitle) => {
    await renderHistory();

    await pressCheckbox(filterName);

    expect(['Soup', 'Lease', 'Cells'].filter(queryRow)).toEqual([expectedTitle]);
  });

  test('shows the excerpt that matches a search', async () => {
    await renderHistory();

    await search('DEPOSITO');

    expect(screen.getByText('depósito')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderHistory();

    await search('zeppelin');

    expect(screen.getByText('No matching scans')).toBeOnTheScreen();
  });

  test('renders one row again when one scan changes', async () => {
    const { stores } = await renderHistory();
    const getFileUri = jest.spyOn(services.files, 'getFileUri');

    await act(() => stores.scans.updateScan(soup.id, () => ({ title: 'Broth' })));

    expect(new Set(getFileUri.mock.calls.flat())).toEqual(new Set([soup.thumbnailUri]));
  });

  test('deletes through the screen reader action', async () => {
    await renderHistory();

    fireEvent(queryRow('Soup'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await advanceTimers();

    expect(queryRow('Soup')).toBeNull();
  });

  test('deletes a selection', async () => {
    await renderHistory();
    await selectScans('Soup', 'Cells');

    await pressButton('Delete');

    expect(['Soup', 'Lease', 'Cells'].filter(queryRow)).toEqual(['Lease']);
  });

  test('marks a selection as favorites', async () => {
    const { stores } = await renderHistory();
    await selectScans('Lease', 'Cells');

    await pressButton('Favorite');

    expect(stores.scans.getState().scans.map((scan) => scan.favorite)).toEqual([true, true, true]);
  });

  test('shares a selection as one text', async () => {
    await renderHistory();
    await selectScans('Soup', 'Lease');

    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Shoyu ramen.*depósito/s),
    );
  });

  test('shares a selection with a document as a ZIP file', async () => {
    await seedDocument(services, { title: 'Contract', isSaved: true });
    await renderHistory();
    await selectScans('Contract', 'Lease');

    await pressButton('Share');
    await advanceTimers(100);

    const [{ uri }] = services.sharing.shareFile.mock.lastCall;
    expect(Object.keys(unzipSync(services.files.getBytes(uri)))).toEqual([
      '1 Contract.pdf',
      '2 Lease.txt',
    ]);
  });

  test('says why other scans cannot be merged', async () => {
    await renderHistory();
    await selectScans('Soup', 'Lease');

    await pressButton('Merge');

    expect(screen.getByText(/select two or more saved documents/)).toBeOnTheScreen();
  });

  test('tells of an unreadable record', async () => {
    await services.keyValueStorage.setItem('scan:000000000000001:broken', '{');

    await renderHistory();

    expect(screen.getByText(/1 scan couldn't be read/)).toBeOnTheScreen();
  });
});
