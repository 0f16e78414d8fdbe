import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { Card } from '../../components/Card';
import { RADII, SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { useDeleteScans } from '../../hooks/useDeleteScans';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useToast } from '../../hooks/useToast';
import { getPdfFile } from '../../utils/document/documentRecord';
import { useShareScans } from './useShareScans';

/** `selectedScans` are in the order of selection, which is the page order of a merge. */
export function SelectionActions({ selectedScans, onDone }) {
  const { t } = useTranslation();
  const { documents, scans } = useStores();
  const { showToast } = useToast();
  const deleteScans = useDeleteScans();
  const shareScans = useShareScans();
  const runTask = useProgressTask();
  const tileStyle = useIsLargeType() && styles.twoPerRow;

  const scanIds = selectedScans.map((scan) => scan.id);
  const isEmpty = scanIds.length === 0;
  const areAllFavorites = !isEmpty && selectedScans.every((scan) => scan.favorite);

  async function toggleFavorites() {
    await Promise.all(
      scanIds.map((scanId) => scans.updateScan(scanId, () => ({ favorite: !areAllFavorites }))),
    );
    onDone();
  }

  async function mergeDocuments() {
    if (selectedScans.length < 2 || !selectedScans.every(getPdfFile)) {
      showToast(t('history.mergeNeedsDocuments'));
      return;
    }
    const mergedScans = await runTask(t('history.merging'), ({ signal, setProgress }) =>
      documents.mergeDocuments(scanIds, {
        title: t('history.mergedTitle', { title: selectedScans[0].title }),
        signal,
        onProgress: (progress) =>
          setProgress({
            fraction: progress.pageNumber / progress.pageCount,
            text: t('history.mergeProgress', progress),
          }),
      }),
    );
    if (mergedScans) {
      showToast(t('history.merged', { count: mergedScans.length }));
      onDone();
    }
  }

  async function deleteSelection() {
    await deleteScans(scanIds);
    onDone();
  }

  return (
    <Card style={styles.bar}>
      <ActionTileRow>
        <ActionTile
          isInBar
          style={tileStyle}
          icon={areAllFavorites ? 'star' : 'star-outline'}
          label={areAllFavorites ? t('history.unfavorite') : t('common.favorite')}
          disabled={isEmpty}
          onPress={toggleFavorites}
        />
        <ActionTile
          isInBar
          style={tileStyle}
          icon="share-outline"
          label={t('common.share')}
          disabled={isEmpty}
          onPress={() => shareScans(selectedScans)}
        />
        <ActionTile
          isInBar
          style={tileStyle}
          icon="documents-outline"
          label={t('history.merge')}
          disabled={isEmpty}
          onPress={mergeDocuments}
        />
        <ActionTile
          isInBar
          style={tileStyle}
          icon="trash-outline"
          label={t('common.delete')}
          disabled={isEmpty}
          onPress={deleteSelection}
        />
      </ActionTileRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.sm, borderRadius: RADII.group },
  twoPerRow: { minWidth: '35%' },
});
