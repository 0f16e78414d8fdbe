/**
 * Returns what keeps `user` from backing up, or null: 'signedOut', 'unknownPlan', 'freePlan' or
 * 'turnedOff'. A cached account may be past its `premiumUntil`.
 */
export function getBackupBlocker({ user, account }, now) {
  if (!user || user.isAnonymous) {
    return 'signedOut';
  }
  if (!account) {
    return 'unknownPlan';
  }
  if (account.plan !== 'premium' || account.premiumUntil <= now) {
    return 'freePlan';
  }
  return account.backupEnabled ? null : 'turnedOff';
}
