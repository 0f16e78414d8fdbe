import { getPorts, LOOPBACK_HOST } from '../../../dev/backend/ports.js';

/** Calls an `accounts:` method of the Auth emulator, as the app's SDK does, and returns its JSON. */
export async function postAuthRequest(methodName, body) {
  const origin = `http://${LOOPBACK_HOST}:${getPorts().auth}`;
  const response = await fetch(
    `${origin}/identitytoolkit.googleapis.com/v1/accounts:${methodName}?key=test`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...body, returnSecureToken: true }),
    },
  );
  return response.json();
}
