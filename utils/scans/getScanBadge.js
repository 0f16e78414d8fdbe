import { ScanStatus } from '../../constants/scans.js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { countDueCards } from '../flashcards/schedule.js';

/** The Badge props for what `scan` needs from the user, or null if it needs nothing. */
export function getScanBadge(scan, { now, t }) {
  if (scan.status === ScanStatus.ANALYZING) {
    return { label: t('result.badges.analyzing'), tone: 'accent' };
  }
  if (scan.status === ScanStatus.DRAFT && scan.errorCode === ErrorCode.NETWORK_UNAVAILABLE) {
    return { label: t('result.offline.title'), tone: 'warning', icon: 'cloud-offline-outline' };
  }
  if (scan.status === ScanStatus.DRAFT) {
    return { label: t('result.badges.draft'), tone: 'warning' };
  }
  if (scan.status === ScanStatus.FAILED) {
    return { label: t('result.badges.failed'), tone: 'error' };
  }
  if (scan.status === ScanStatus.CANCELLED) {
    return { label: t('result.badges.cancelled'), tone: 'neutral' };
  }
  const dueCount = countDueCards(scan, now);
  return dueCount > 0 ? { label: t('study.dueCount', { count: dueCount }), tone: 'accent' } : null;
}
