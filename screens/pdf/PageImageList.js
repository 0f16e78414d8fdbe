import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { Notice } from '../../components/Notice';
import { PageImage } from '../../components/PageImage';
import { SPACING } from '../../constants/tokens';

/** The pages as images, for when the PDF viewer fails. */
export function PageImageList({ pages }) {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const maxSize = { width: windowWidth - 2 * SPACING.screen, height: Infinity };

  return (
    <FlatList
      data={pages}
      // Each mounted page holds a decoded full-size image.
      initialNumToRender={2}
      windowSize={3}
      tabIndex={0}
      ListHeaderComponent={<Notice message={t('document.viewerUnavailable')} />}
      renderItem={({ item, index }) => (
        <PageImage
          accessible
          aria-label={t('document.pageNumber', { pageNumber: index + 1 })}
          page={item}
          path={item.renderedUri}
          maxSize={maxSize}
        />
      )}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.screen, paddingTop: SPACING.xs },
});
