/** A palette has no `syncState`. */
function needsCleanup(item, entry) {
  return entry.staleFileNames.length > 0 || (item.syncState ?? 'synced') !== 'synced';
}

/**
 * Compares the items with their entries. `changedIds` are not backed up, `cleanupIds` are backed up
 * with bookkeeping left to do, and `deletedIds` need a tombstone.
 */
export function planUploads({ entries, items }, uid) {
  const plan = { changedIds: [], cleanupIds: [], syncedCount: 0, otherAccountCount: 0 };

  for (const [recordId, item] of items.listItems()) {
    const entry = entries.getEntry(recordId);
    const ownerUid = item.userId ?? entry?.uid ?? uid;
    if (ownerUid !== uid) {
      plan.otherAccountCount += 1;
    } else if (entry?.updatedAt !== item.updatedAt || entry.isDeleted) {
      plan.changedIds.push(recordId);
    } else {
      plan.syncedCount += 1;
      if (needsCleanup(item, entry)) {
        plan.cleanupIds.push(recordId);
      }
    }
  }

  const ownEntries = entries.listEntries(uid);
  return {
    ...plan,
    deletedIds: ownEntries.filter((entry) => entry.isDeleted).map((entry) => entry.recordId),
    lastSyncedAt: ownEntries.reduce((latest, { syncedAt }) => Math.max(latest, syncedAt), 0),
  };
}
