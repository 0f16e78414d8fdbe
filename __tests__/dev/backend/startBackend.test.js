import { getPorts, LOOPBACK_HOST } from '../../../dev/backend/ports.js';
import { startBackend } from '../../../dev/backend/startBackend.js';
import { SAMPLES } from '../../../dev/samples/index.js';
import { createTestUser } from '../../functions/support/createTestUser.js';
import { postCallable } from '../../functions/support/postCallable.js';

const DEV_SERVER_URL = `http://${LOOPBACK_HOST}:${getPorts().devServer}`;

test('names the busy port when a backend already runs', async () => {
  await expect(startBackend()).rejects.toThrow(`Port ${getPorts().auth} (auth) is unavailable`);
});

test.each(SAMPLES)('serves the sample $name', async ({ name }) => {
  const response = await fetch(`${DEV_SERVER_URL}/samples/${name}`, { method: 'HEAD' });

  expect(response.headers.get('Content-Type')).toMatch(/^image\//);
});

test('sets usedToday for a user without a record', async () => {
  const user = await createTestUser();

  await fetch(`${DEV_SERVER_URL}/users/${user.uid}/quota`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ usedToday: 10 }),
  });

  const { result } = await postCallable('getOrCreateAccount', user, { timeZone: 'UTC' });
  expect(result.account.usedToday).toBe(10);
});
