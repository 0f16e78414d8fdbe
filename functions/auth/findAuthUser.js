import { getAdminAuth } from '../firebaseAdmin.js';

/** `identifier` is `{ uid }` or `{ email }`. Resolves to undefined when no user matches. */
export async function findAuthUser(identifier) {
  const { users } = await getAdminAuth().getUsers([identifier]);
  return users[0];
}
