import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PageImage } from '../../../components/PageImage';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../constants/tokens';
import { useTheme } from '../../../contexts/ThemeContext';

const TWO_COLUMN_MAX_PAGE_COUNT = 4;
const CELL_HEIGHT_RATIO = 1.4;

export function PageGrid({ pages, onOpenPage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const columnCount = pages.length <= TWO_COLUMN_MAX_PAGE_COUNT ? 2 : 3;
  const cellWidth = Math.floor(
    (windowWidth - 2 * SPACING.screen - (columnCount - 1) * SPACING.sm) / columnCount,
  );
  const imageWidth = cellWidth - 2 * SPACING.md;
  const maxSize = { width: imageWidth, height: CELL_HEIGHT_RATIO * imageWidth };

  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <Touchable
          key={page.id}
          aria-label={t('document.viewPage', { pageNumber: index + 1 })}
          onPress={() => onOpenPage(index + 1)}
          style={[styles.cell, { width: cellWidth, backgroundColor: colors.neutralTint }]}
        >
          <View style={[styles.imageArea, maxSize]}>
            <PageImage aria-hidden page={page} path={page.renderedThumbnailUri} maxSize={maxSize} />
          </View>
          <AppText variant="badge" color="secondaryText" isCentered>
            {index + 1}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.group,
  },
  imageArea: { alignItems: 'center', justifyContent: 'center' },
});
