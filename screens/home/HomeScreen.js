import { useTranslation } from 'react-i18next';
import { AdBanner } from '../../components/AdBanner';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { AvailabilityNotice } from './AvailabilityNotice';
import { DueFlashcards } from './DueFlashcards';
import { QuotaChip } from './QuotaChip';
import { RecentScans } from './RecentScans';
import { ResumeNotice } from './ResumeNotice';
import { ToolGrid } from './ToolGrid';

export function HomeScreen() {
  const { t } = useTranslation();
  const header = (
    <TabHeader title={t('common.appName')}>
      <QuotaChip />
    </TabHeader>
  );
  return (
    <Screen isTab header={header} bottomBar={<AdBanner />}>
      <AvailabilityNotice />
      <ResumeNotice />
      <ToolGrid />
      <DueFlashcards />
      <RecentScans />
    </Screen>
  );
}
