import { z } from 'zod';
import { getDatabase } from '../firebaseAdmin.js';

/** The id is random and known only to the app that sent it, so it authorizes a status read. */
export const deletionRequestSchema = z.object({ deletionRequestId: z.uuid().toLowerCase() });

export function getDeletionRequests() {
  return getDatabase().collection('deletionRequests');
}

export async function getDeletionStatus({ data }) {
  const snapshot = await getDeletionRequests().doc(data.deletionRequestId).get();
  return { deletionState: snapshot.get('deletionState') ?? 'none' };
}
