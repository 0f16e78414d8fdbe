import { useIsFocused, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ScanStatus } from '../constants/scans';
import { SIZES, SPACING } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { useTheme } from '../contexts/ThemeContext';
import { useAccount } from '../hooks/useAccount';
import { useIsLargeType } from '../hooks/useIsLargeType';
import { Badge } from './Badge';
import { TextButton } from './TextButton';

function hasAnalyzingScan({ scans }) {
  return scans.some((scan) => scan.status === ScanStatus.ANALYZING);
}

/**
 * Mounts the ad service's banner only once the plan is known to be free. Its screen stays mounted
 * under others, such as Camera, so it also requires focus.
 */
export function AdBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { AdBanner: ServiceBanner } = useServices();
  const { account } = useAccount();
  const isFocused = useIsFocused();
  const isLargeType = useIsLargeType();
  const isAnalyzing = useStore(useStores().scans, hasAnalyzingScan);

  if (!ServiceBanner || account?.plan !== 'free' || !isFocused || isAnalyzing) {
    return null;
  }
  const banner = (
    <View style={isLargeType ? styles.fullWidthBanner : styles.banner}>
      <ServiceBanner />
    </View>
  );
  return (
    <View
      role="complementary"
      aria-label={t('account.ad.region')}
      style={[styles.bar, { backgroundColor: colors.control, borderColor: colors.border }]}
    >
      <Badge label={t('account.ad.label')} style={[styles.badge, { borderColor: colors.border }]} />
      {!isLargeType && banner}
      <TextButton label={t('account.ad.remove')} onPress={() => router.navigate('/upgrade')} />
      {isLargeType && banner}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.md,
    borderTopWidth: 1,
  },
  badge: { borderWidth: 1 },
  banner: { flexGrow: 1, flexShrink: 1 },
  fullWidthBanner: { width: '100%', paddingBottom: SPACING.sm },
});
