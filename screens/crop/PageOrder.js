import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { useToast } from '../../hooks/useToast';
import { PageOrderRow } from './PageOrderRow';

export function PageOrder({ scanId, pages: storedPages, onDone }) {
  const { t } = useTranslation();
  const { documents } = useStores();
  const { showError } = useToast();
  // The list needs the new order at the drop, before the record is written.
  const [pendingPages, setPendingPages] = useState(null);
  const pages = pendingPages ?? storedPages;

  async function movePage(fromIndex, toIndex) {
    setPendingPages(reorderItems(pages, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('document.pageOfCount', { pageNumber: toIndex + 1, pageCount: pages.length }),
    );
    await documents.movePage(scanId, pages[fromIndex].id, toIndex).catch(showError);
    setPendingPages(null);
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('document.reorderTitle')} onBack={onDone} />}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <AppText variant="footnote" color="secondaryText" isCentered style={styles.hint}>
        {t('document.reorderHint')}
      </AppText>
      <ReorderableList
        data={pages}
        keyExtractor={(page) => page.id}
        shouldUpdateActiveItem
        onReorder={({ from, to }) => movePage(from, to)}
        renderItem={({ item, index }) => (
          <PageOrderRow page={item} index={index} pageCount={pages.length} onMove={movePage} />
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.screen },
});
