import { postAuthRequest } from './postAuthRequest.js';

/** Signs up on the Auth emulator: anonymously, or with `credentials` of `{ email, password }`. */
export async function createTestUser(credentials = {}) {
  const { localId, idToken } = await postAuthRequest('signUp', credentials);
  return { uid: localId, idToken };
}
