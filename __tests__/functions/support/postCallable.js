import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/backend/ports.js';

/** Calls the Functions emulator over HTTP and returns `{ status, result, error }`. */
export async function postCallable(name, user, data) {
  const url = `http://${LOOPBACK_HOST}:${getPorts().functions}/${PROJECT_ID}/us-central1/${name}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  return { status: response.status, ...(await response.json()) };
}
