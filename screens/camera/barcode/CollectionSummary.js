import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../../constants/tokens';
import { useTheme } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeType } from '../../../hooks/useIsLargeType';
import { describeBarcode } from '../../../utils/barcode/describeBarcode';

function selectLaterScan(first, second) {
  return second.collection.lastScannedAt > first.collection.lastScannedAt ? second : first;
}

/**
 * The last counted code and the totals. `collectedScans` is not empty. Large type omits the totals,
 * which would cover the reticle.
 */
export function CollectionSummary({ collectedScans, summary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const isLargeType = useIsLargeType();
  const scan = collectedScans.reduce(selectLaterScan);
  const countText = t('barcode.collection.count', { count: scan.collection.count });
  useAnnouncement(`${scan.title} ${countText}`);

  return (
    <Touchable
      aria-label={t('barcode.collection.review', { summary })}
      onPress={() => router.navigate('/collected-codes')}
      style={[styles.button, { backgroundColor: colors.card, borderColor: colors.cameraHairline }]}
    >
      {!isLargeType && <IconTile icon={describeBarcode(scan.result).icon} size={40} />}
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="bodyMedium" color="onFill" numberOfLines={1}>
          {scan.title}
        </AppText>
        {!isLargeType && <AppText variant="footnote">{summary}</AppText>}
      </View>
      <AppText variant={isLargeType ? 'button' : 'subtitle'} color="onFill">
        {countText}
      </AppText>
      <Icon name="chevron-forward" size={18} color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.screen,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 1,
  },
  texts: { flex: 1 },
});
