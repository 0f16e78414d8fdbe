import { photographSample } from './support/analysis.js';
import {
  expect,
  getOpenedUrls,
  getServerAccount,
  pressButton,
  readSharedText,
  reloadApp,
  setDevSettings,
  test,
} from './support/index.js';

const SAFETY_NOTE = 'Do not eat or touch based on this ID';

test('Food keeps a checked ingredient after a restart', async ({ page }) => {
  await photographSample(page, 'food');
  const noodles = page.getByRole('checkbox', { name: '200 g ramen noodles' });
  await noodles.click();
  await expect(noodles).toBeChecked();

  await reloadApp(page);

  await expect(noodles).toBeChecked();
});

test('Nature shares its safety note', async ({ page }) => {
  await photographSample(page, 'nature');
  await page.getByText(SAFETY_NOTE).waitFor();
  await pressButton(page, 'More actions');

  const text = await readSharedText(page, page.getByRole('button', { name: 'Share as text' }));

  expect(text).toContain(SAFETY_NOTE);
});

test('acceptance check 10: a Nature capture made offline is analyzed on reconnect', async ({
  page,
}) => {
  await photographSample(page, 'nature', { isOffline: true });
  await expect(page.getByRole('heading', { name: 'Analyze when online' })).toBeVisible();

  await setDevSettings(page, { isOffline: false });

  await expect(page.getByRole('heading', { name: 'Monarch butterfly' })).toBeVisible();
  expect((await getServerAccount(page)).usedToday).toBe(1);
});

test('Product opens an Amazon search', async ({ page }) => {
  await photographSample(page, 'product');

  await pressButton(page, 'Search on Amazon');

  await expect
    .poll(() => getOpenedUrls(page))
    .toEqual([expect.stringMatching(/^https:\/\/www\.amazon\.com\/s\?k=.*headphones/i)]);
});
