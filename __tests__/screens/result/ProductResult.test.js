import { pressButton } from '../../support/userActions';
import { renderAiResult } from '../../support/renderAiResult';

test.each([
  ['the search query', 'Moka pot', 'Moka pot'],
  ['a query with URL syntax', 'A&tag=b#c', 'A&tag=b#c'],
  ['the name when the query is empty', '', 'Moka Express 6-cup coffee maker'],
])('searches Amazon for %s', async (_description, searchQuery, expectedQuery) => {
  const { services } = await renderAiResult('product', { payload: { searchQuery } });

  await pressButton('Search on Amazon');

  const url = new URL(services.links.openUrl.mock.lastCall[0]);
  expect(url.hostname).toBe('www.amazon.com');
  expect([...url.searchParams]).toEqual([['k', expectedQuery]]);
});
