import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/backend/ports.js';

/** Returns every Firestore document, in any collection at any depth, as its path and JSON. */
export async function readAllDocuments() {
  const origin = `http://${LOOPBACK_HOST}:${getPorts().firestore}`;
  const response = await fetch(
    `${origin}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      // The emulator lets this token bypass the rules.
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  const results = await response.json();
  return results.filter(({ document }) => document).map(({ document }) => JSON.stringify(document));
}
