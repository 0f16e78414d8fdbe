import { getPorts, LOOPBACK_HOST } from '../../../dev/backend/ports.js';

/** Signs up on the Auth emulator: anonymously, or with `credentials` of `{ email, password }`. */
export async function createTestUser(credentials = {}) {
  const origin = `http://${LOOPBACK_HOST}:${getPorts().auth}`;
  const response = await fetch(
    `${origin}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...credentials, returnSecureToken: true }),
    },
  );
  const { localId, idToken } = await response.json();
  return { uid: localId, idToken };
}
