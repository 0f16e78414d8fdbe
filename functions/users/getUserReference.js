import { getDatabase } from '../firebaseAdmin.js';

export function getUserReference(uid) {
  return getDatabase().collection('users').doc(uid);
}
