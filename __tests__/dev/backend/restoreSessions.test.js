import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getPorts } from '../../../dev/backend/ports.js';
import { getExportDirectory, restoreSessions } from '../../../dev/backend/restoreSessions.js';
import { getAdminAuth } from '../../../functions/firebaseAdmin.js';
import { createTestUser } from '../../functions/support/createTestUser.js';

const EXPORTED_VALID_SINCE_SECONDS = 1000;

let dataDirectory;
beforeEach(async () => {
  dataDirectory = await mkdtemp(path.join(tmpdir(), 'kenlet-data-'));
});

afterEach(() => rm(dataDirectory, { recursive: true }));

test('undoes the revocation that an import applies', async () => {
  const { uid } = await createTestUser();
  const authDirectory = path.join(getExportDirectory(dataDirectory), 'auth_export');
  const users = [{ localId: uid, validSince: String(EXPORTED_VALID_SINCE_SECONDS) }];
  await mkdir(authDirectory, { recursive: true });
  await writeFile(path.join(authDirectory, 'accounts.json'), JSON.stringify({ users }));
  await getAdminAuth().revokeRefreshTokens(uid);

  await restoreSessions({ ports: getPorts(), dataDirectory });

  const { tokensValidAfterTime } = await getAdminAuth().getUser(uid);
  expect(Date.parse(tokensValidAfterTime)).toBe(EXPORTED_VALID_SINCE_SECONDS * 1000);
});
