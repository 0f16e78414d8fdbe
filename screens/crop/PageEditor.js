import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/tokens';
import { findInvalidPageIndex, PAGE_FILTERS } from '../../utils/document/documentRecord';
import { getCornersProblem } from '../../utils/document/quadrilateral';
import { CornerButtons } from './CornerButtons';
import { CropStage } from './CropStage';
import { CropStatus } from './CropStatus';
import { PageStrip } from './PageStrip';
import { PageTools } from './PageTools';
import { usePageActions } from './usePageActions';

export function PageEditor({ scanId, pages, pageIndex, onSelectIndex, onReorder, onSave }) {
  const { t } = useTranslation();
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
  const footer = (
    <Button
      icon="document-outline"
      label={t('document.savePdf')}
      disabled={findInvalidPageIndex(pages) >= 0}
      onPress={onSave}
    />
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <CropStage
        page={page}
        isPreviewShown={isPreviewShown}
        selectedViewIndex={areButtonsShown ? cornerViewIndex : null}
        onMoveCorner={actions.setCorner}
      />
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
      <PageStrip pages={pages} selectedIndex={pageIndex} onSelect={onSelectIndex} onAdd={addPage}>
        {pages.some(({ filter }) => filter !== page.filter) && (
          <TextButton label={t('document.applyToAll')} onPress={actions.applyFilterToAll} />
        )}
      </PageStrip>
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
});
