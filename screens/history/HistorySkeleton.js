import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { LIST_ROW_STYLE } from '../../components/ListRow';
import { SkeletonLine } from '../../components/SkeletonLine';
import { RADII, SIZES, SPACING } from '../../constants/tokens';

const TITLE_WIDTHS = ['72%', '54%', '84%'];

/** Stands for the rows that are still being read or searched. */
export function HistorySkeleton() {
  const { t } = useTranslation();
  return (
    <ListGroup accessible role="progressbar" aria-label={t('common.loading')} style={styles.group}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={LIST_ROW_STYLE}>
          <SkeletonLine width={SIZES.touchTarget} style={styles.thumbnail} />
          <View style={styles.lines}>
            <SkeletonLine width={width} />
            <SkeletonLine width="40%" />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: SPACING.md },
  thumbnail: { height: SIZES.touchTarget, borderRadius: RADII.control },
  lines: { flex: 1, gap: SPACING.sm },
});
