import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  { key: 'device', icon: 'phone-portrait-outline', tone: 'success' },
  { key: 'analysis', icon: 'sparkles-outline' },
  { key: 'account', icon: 'person-outline' },
  { key: 'backup', icon: 'cloud-upload-outline' },
  { key: 'purchases', icon: 'card-outline' },
  { key: 'crashes', icon: 'bug-outline' },
  { key: 'links', icon: 'link-outline' },
  { key: 'deletion', icon: 'trash-outline', tone: 'error' },
];

export function PrivacyScreen() {
  return <LegalDocument name="privacy" sections={SECTIONS} />;
}
