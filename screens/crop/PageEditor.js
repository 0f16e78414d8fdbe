import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/tokens';
import { useIsCompact } from '../../hooks/useIsCompact';
import { findInvalidPageIndex, PAGE_FILTERS } from '../../utils/document/documentRecord';
import { getCornersProblem } from '../../utils/document/quadrilateral';
import { CornerButtons } from './CornerButtons';
import { CropStage } from './CropStage';
import { CropStatus } from './CropStatus';
import { PageStrip, STRIP_ITEM_WIDTH } from './PageStrip';
import { PageTools } from './PageTools';
import { usePageActions } from './usePageActions';

export function PageEditor({ scanId, pages, pageIndex, onSelectIndex, onReorder, onSave }) {
  const { t } = useTranslation();
  // A compact layout puts the pages beside the photo, which then has their height too.
  const isCompact = useIsCompact();
  // 'drag' and 'buttons' both edit the corners; 'preview' shows the result.
  const [tool, setTool] = useState('drag');
  const [cornerViewIndex, setCornerViewIndex] = useState(0);

  const page = pages[pageIndex];
  const actions = usePageActions({ scanId, pages, pageIndex });
  const isPreviewShown = tool === 'preview' && getCornersProblem(page) === null;
  const areButtonsShown = tool === 'buttons';

  function selectFilter(filter) {
    setTool('preview');
    return actions.setFilter(filter);
  }

  function addPage() {
    // Selects the new page as soon as it exists.
    onSelectIndex(pages.length);
    actions.addPage();
  }

  const header = (
    <ScreenHeader
      title={t('document.pageOfCount', { pageNumber: pageIndex + 1, pageCount: pages.length })}
    >
      <IconButton
        icon={areButtonsShown ? 'checkmark' : 'move-outline'}
        label={areButtonsShown ? t('document.hideCornerButtons') : t('document.showCornerButtons')}
        color={areButtonsShown ? 'accentText' : 'text'}
        onPress={() => setTool(areButtonsShown ? 'drag' : 'buttons')}
      />
      <IconButton
        icon="trash-outline"
        label={t('document.deletePage')}
        onPress={actions.deletePage}
      />
    </ScreenHeader>
  );
  const pageStrip = (
    <PageStrip
      pages={pages}
      selectedIndex={pageIndex}
      isVertical={isCompact}
      onSelect={onSelectIndex}
      onAdd={addPage}
    />
  );
  const applyToAllButton = pages.some(({ filter }) => filter !== page.filter) && (
    <TextButton label={t('document.applyToAll')} onPress={actions.applyFilterToAll} />
  );
  const footer = (
    <View style={styles.footer}>
      {isCompact && applyToAllButton}
      <Button
        icon="document-outline"
        label={t('document.savePdf')}
        disabled={findInvalidPageIndex(pages) >= 0}
        onPress={onSave}
        style={styles.saveButton}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <View style={[styles.stage, isCompact && styles.besideStrip]}>
        <CropStage
          page={page}
          isPreviewShown={isPreviewShown}
          selectedViewIndex={areButtonsShown ? cornerViewIndex : null}
          onMoveCorner={actions.setCorner}
        />
        {isCompact && pageStrip}
      </View>
      <CropStatus
        page={page}
        pages={pages}
        isPreviewShown={isPreviewShown}
        areButtonsShown={areButtonsShown}
      />
      {areButtonsShown ? (
        <CornerButtons
          page={page}
          viewIndex={cornerViewIndex}
          onSelect={setCornerViewIndex}
          onMoveCorner={actions.setCorner}
        />
      ) : (
        <PageTools
          page={page}
          pageCount={pages.length}
          isPreviewShown={isPreviewShown}
          onTogglePreview={() => setTool(isPreviewShown ? 'drag' : 'preview')}
          onChangeCorners={actions.setCorners}
          onRotate={actions.rotatePage}
          onRetake={actions.retakePage}
          onReorder={onReorder}
        />
      )}
      {!isCompact && (
        <View style={styles.stripRow}>
          {pageStrip}
          {applyToAllButton}
        </View>
      )}
      <SegmentedControl
        label={t('document.filter')}
        options={PAGE_FILTERS.map((value) => ({ value, label: t(`document.filters.${value}`) }))}
        value={page.filter}
        onChange={selectFilter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingBottom: 0 },
  stage: { flexGrow: 1 },
  besideStrip: { paddingRight: STRIP_ITEM_WIDTH + SPACING.xs },
  stripRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  saveButton: { flexGrow: 1 },
});
