import {
  FREE_DAILY_ANALYSIS_COUNT,
  PREMIUM_DAILY_ANALYSIS_COUNT,
} from '../../functions/shared/limits';
import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  {
    key: 'plans',
    icon: 'layers-outline',
    values: { freeCount: FREE_DAILY_ANALYSIS_COUNT, premiumCount: PREMIUM_DAILY_ANALYSIS_COUNT },
  },
  { key: 'renewal', icon: 'repeat-outline' },
  { key: 'cancellation', icon: 'close-circle-outline' },
  { key: 'answers', icon: 'sparkles-outline', tone: 'warning' },
  { key: 'safety', icon: 'warning-outline', tone: 'warning' },
  { key: 'content', icon: 'document-text-outline' },
];

export function TermsScreen() {
  return <LegalDocument name="terms" sections={SECTIONS} />;
}
