import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST, PROJECT_ID } from './ports.js';

export function getExportDirectory(dataDirectory) {
  return path.resolve(dataDirectory, 'emulators');
}

/**
 * The Auth emulator sets `validSince` of every imported user to the time of the import, which
 * revokes the sessions of the previous run. This writes the exported values back.
 */
export async function restoreSessions({ ports, dataDirectory }) {
  const accountsPath = path.join(getExportDirectory(dataDirectory), 'auth_export', 'accounts.json');
  if (!existsSync(accountsPath)) {
    return;
  }
  const { users = [] } = JSON.parse(await readFile(accountsPath, 'utf8'));
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1`;
  for (const { localId, validSince = '1' } of users) {
    const response = await fetch(`${apiUrl}/projects/${PROJECT_ID}/accounts:update`, {
      method: 'POST',
      // The emulator's documented administrator token.
      headers: { 'Content-Type': 'application/json', Authorization: 'Bearer owner' },
      body: JSON.stringify({ localId, validSince }),
    });
    const { error } = await response.json();
    if (error) {
      throw new Error(`Restoring the session of uid=${localId} failed: ${error.message}`);
    }
  }
}
