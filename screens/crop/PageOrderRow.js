import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { PageThumbnail } from './PageThumbnail';

const DRAG_DELAY_MS = 200;

export function PageOrderRow({ page, index, pageCount, onMove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeType = useIsLargeType();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const pageNumber = index + 1;

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.card, borderColor: isDragged ? colors.accent : colors.border },
      ]}
    >
      <Pressable
        role="none"
        accessible={false}
        tabIndex={-1}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        style={styles.dragArea}
      >
        {!isLargeType && <Icon name="reorder-two-outline" size={24} color="secondaryText" />}
        <PageThumbnail page={page} />
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{t('document.pageNumber', { pageNumber })}</AppText>
          {!isLargeType && (
            <AppText variant="caption" color="secondaryText">
              {t(`document.filters.${page.filter}`)}
            </AppText>
          )}
        </View>
      </Pressable>
      <IconButton
        icon="chevron-up"
        label={t('document.movePageUp', { pageNumber })}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('document.movePageDown', { pageNumber })}
        disabled={pageNumber === pageCount}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    paddingRight: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 1,
  },
  dragArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
