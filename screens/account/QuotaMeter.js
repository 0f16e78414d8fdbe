import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../constants/tokens';
import { useAccount } from '../../hooks/useAccount';

export function QuotaMeter() {
  const { t } = useTranslation();
  const { account, remainingCount } = useAccount();

  if (!account) {
    return (
      <AppText variant="footnote" color="secondaryText">
        {t('account.quotaUnknown')}
      </AppText>
    );
  }
  const label = t('account.remaining', { remainingCount, dailyQuota: account.dailyQuota });
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <AppText variant="bodyMedium" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('account.resetsAtMidnight')}
        </AppText>
      </View>
      <ProgressBar fraction={remainingCount / account.dailyQuota} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
