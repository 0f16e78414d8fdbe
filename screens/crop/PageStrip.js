import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { PageThumbnail } from './PageThumbnail';

const ITEM_WIDTH = 50;

/** The pages in order, and a button that adds one. `children` stand at the end of the row. */
export function PageStrip({ pages, selectedIndex, onSelect, onAdd, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollViewRef = useRef(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 1) * ITEM_WIDTH });
  }, [selectedIndex]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.pages}
      >
        <View role="tablist" aria-label={t('document.pages')} style={styles.tabs}>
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
        style={[styles.addButton, { backgroundColor: colors.control }]}
      />
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pages: { flexGrow: 0, flexShrink: 1 },
  tabs: { flexDirection: 'row' },
  item: { width: ITEM_WIDTH, padding: 3, borderRadius: RADII.badge, borderWidth: 2 },
  addButton: { height: 56, borderRadius: RADII.badge },
  end: { maxWidth: '45%', marginLeft: 'auto' },
});
