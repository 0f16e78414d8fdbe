import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScanRow } from '../../components/ScanRow';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useStores } from '../../contexts/StoresContext';
import { useDateFormats } from '../../hooks/useDateFormats';
import { getScanHref } from '../../utils/scans/getScanHref';

const RECENT_SCAN_COUNT = 5;

export function RecentScans() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTimeOrDay } = useDateFormats();
  const recentScans = useStore(
    useStores().scans,
    useShallow((state) => state.scans.slice(0, RECENT_SCAN_COUNT)),
  );
  const hasScans = recentScans.length > 0;
  const seeAllButton = (
    <TextButton
      label={t('home.seeAll')}
      onPress={() => router.navigate('/history')}
      style={styles.seeAll}
    />
  );

  return (
    <Section title={t('home.recent')} accessory={hasScans && seeAllButton}>
      <ListGroup>
        {recentScans.map((scan) => (
          <ScanRow
            key={scan.id}
            scan={scan}
            timeLabel={formatTimeOrDay(scan.createdAt)}
            onPress={() => router.navigate(getScanHref(scan))}
          />
        ))}
        {!hasScans && (
          <ListRow
            leading={<IconTile icon="scan-outline" />}
            title={t('home.firstRun.title')}
            subtitle={t('home.firstRun.message')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Keeps the section's title as close to its list as a title without a button.
  seeAll: { marginVertical: -6 },
});
