import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { useIsLargeType } from '../hooks/useIsLargeType';
import { getScanSubtitle } from '../utils/results/describeScan';
import { getScanBadge } from '../utils/scans/getScanBadge';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { ScanThumbnail } from './ScanThumbnail';
import { Touchable } from './Touchable';

/**
 * A scan in a list. `leading` stands before the thumbnail, or replaces it under large type.
 * `children` stand below the subtitle.
 */
export function ScanRow({ scan, timeLabel, leading, children, ...touchableProps }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isLargeType = useIsLargeType();
  const lineCount = isLargeType ? 2 : 1;
  const badge = getScanBadge(scan, { now: clock.now(), t });
  const subtitle = getScanSubtitle(scan, t);
  const labelParts = [
    scan.title,
    subtitle,
    scan.favorite && t('common.favorite'),
    badge?.label,
    timeLabel,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      {...touchableProps}
    >
      {leading}
      {!(leading && isLargeType) && <ScanThumbnail scan={scan} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="bodyMedium" numberOfLines={lineCount} style={styles.title}>
            {scan.title}
          </AppText>
          {scan.favorite && <Icon name="star" size={15} color="warningText" />}
          {Boolean(timeLabel) && !isLargeType && (
            <AppText variant="caption" color="secondaryText">
              {timeLabel}
            </AppText>
          )}
        </View>
        <View style={[styles.line, styles.details]}>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={lineCount}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
          {badge && <Badge {...badge} style={styles.badge} />}
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.tallRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  details: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
  title: { flex: 1 },
  subtitle: { flexShrink: 1 },
  badge: { paddingVertical: 2 },
});
