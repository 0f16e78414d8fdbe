import { useIsFocused } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { getDayStart } from '../../utils/formatDates';
import { HistoryRow } from './HistoryRow';
import { HistorySkeleton } from './HistorySkeleton';
import { UnreadableNotice } from './UnreadableNotice';

const getScanId = (scan) => scan.id;

function isSameDay(scan, otherScan) {
  return (
    otherScan !== undefined && getDayStart(scan.createdAt) === getDayStart(otherScan.createdAt)
  );
}

export function HistoryList({ scans, words, selection, isPending, emptyState }) {
  const isFocused = useIsFocused();

  function renderRow({ item: scan, index }) {
    return (
      <HistoryRow
        scan={scan}
        words={words}
        isFirstOfDay={!isSameDay(scan, scans[index - 1])}
        isLastOfDay={!isSameDay(scan, scans[index + 1])}
        isSelected={selection.selectedIds?.has(scan.id)}
        onToggle={selection.toggleScan}
        refreshKey={isFocused}
      />
    );
  }

  return (
    <FlatList
      data={scans}
      keyExtractor={getScanId}
      renderItem={renderRow}
      ListHeaderComponent={UnreadableNotice}
      ListEmptyComponent={isPending ? null : emptyState}
      ListFooterComponent={isPending ? HistorySkeleton : null}
      initialNumToRender={12}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
});
