import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { SIZES, SPACING } from '../../constants/tokens';
import {
  FREE_DAILY_ANALYSIS_COUNT,
  PREMIUM_DAILY_ANALYSIS_COUNT,
} from '../../functions/shared/limits';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsLargeType } from '../../hooks/useIsLargeType';

/** A plan's value is a count, or whether the plan includes the feature. */
const FEATURES = [
  { name: 'analyses', free: FREE_DAILY_ANALYSIS_COUNT, premium: PREMIUM_DAILY_ANALYSIS_COUNT },
  { name: 'noAds', free: false, premium: true },
  { name: 'backup', free: false, premium: true },
  { name: 'deviceTools', free: true, premium: true },
];
const PLAN_STYLES = {
  free: { color: 'secondaryText', variant: 'body', includedIcon: 'checkmark', width: 56 },
  premium: { color: 'accentText', variant: 'button', includedIcon: 'checkmark-circle', width: 88 },
};

function PlanCell({ plan, value }) {
  const { color, variant, includedIcon, width } = PLAN_STYLES[plan];
  const isLargeType = useIsLargeType();
  return (
    <View style={[styles.cell, { width: isLargeType ? '50%' : width }]}>
      {typeof value === 'boolean' ? (
        <Icon name={value ? includedIcon : 'remove'} size={22} color={color} />
      ) : (
        <AppText variant={variant} color={color}>
          {value}
        </AppText>
      )}
    </View>
  );
}

function FeatureRow({ name, free, premium }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isLargeType = useIsLargeType();
  const feature = t(`upgrade.features.${name}`);

  function describeValue(value) {
    if (typeof value === 'number') {
      return value;
    }
    return t(value ? 'upgrade.included' : 'upgrade.notIncluded');
  }

  return (
    <View
      accessible
      role="group"
      aria-label={t('upgrade.rowLabel', {
        feature,
        free: describeValue(free),
        premium: describeValue(premium),
      })}
      style={[styles.row, !isCompact && styles.tallRow]}
    >
      <AppText variant="bodyMedium" style={isLargeType ? styles.featureAboveCells : styles.feature}>
        {feature}
      </AppText>
      <PlanCell plan="free" value={free} />
      <PlanCell plan="premium" value={premium} />
    </View>
  );
}

export function PlanTable() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <PlanCell plan="free" value={t('upgrade.free')} />
        <PlanCell plan="premium" value={t('upgrade.premium')} />
      </View>
      {FEATURES.map((feature) => (
        <FeatureRow key={feature.name} {...feature} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  tallRow: { minHeight: SIZES.row },
  feature: { flex: 1, marginLeft: SPACING.md },
  featureAboveCells: { width: '100%', marginBottom: SPACING.xs, textAlign: 'center' },
  cell: { alignItems: 'center' },
});
