import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { PageThumbnail } from './PageThumbnail';

export const STRIP_ITEM_WIDTH = 50;
const STRIP_ITEM_HEIGHT = 66;

/** The pages in order, and a button that adds one. `isVertical` makes the row a column. */
export function PageStrip({ pages, selectedIndex, onSelect, onAdd, isVertical }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const firstVisibleIndex = Math.max(0, selectedIndex - 1);
    scrollViewRef.current?.scrollTo(
      isVertical
        ? { y: firstVisibleIndex * STRIP_ITEM_HEIGHT }
        : { x: firstVisibleIndex * STRIP_ITEM_WIDTH },
    );
  }, [isVertical, selectedIndex]);

  return (
    <View style={[styles.strip, isVertical ? styles.column : styles.row]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal={!isVertical}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        showsHorizontalScrollIndicator={false}
        style={styles.pages}
      >
        <View role="tablist" aria-label={t('document.pages')} style={!isVertical && styles.tabs}>
          {pages.map((page, index) => (
            <Touchable
              key={page.id}
              role="tab"
              aria-selected={index === selectedIndex}
              aria-label={t('document.pageNumber', { pageNumber: index + 1 })}
              onPress={() => onSelect(index)}
              style={[
                styles.item,
                { borderColor: index === selectedIndex ? colors.accent : colors.transparent },
              ]}
            >
              <PageThumbnail page={page} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
      <IconButton
        icon="add"
        label={t('document.addPage')}
        onPress={onAdd}
        style={[
          styles.addButton,
          !isVertical && styles.tallButton,
          { backgroundColor: colors.control },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', flexShrink: 1 },
  // Out of the flow, so that the number of pages does not set the height of its parent.
  column: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  pages: { flexGrow: 0, flexShrink: 1 },
  tabs: { flexDirection: 'row' },
  item: { width: STRIP_ITEM_WIDTH, padding: 3, borderRadius: RADII.badge, borderWidth: 2 },
  addButton: { borderRadius: RADII.badge },
  tallButton: { height: 56 },
});
