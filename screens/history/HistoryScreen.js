import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryFilters } from './HistoryFilters';
import { BrowsingHeader, SelectionHeader } from './HistoryHeader';
import { HistoryList } from './HistoryList';
import { SelectionActions } from './SelectionActions';
import { NO_FILTERS, useFilteredScans } from './useFilteredScans';
import { useSelection } from './useSelection';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { scans } = useStores();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { visibleScans, words, isPending, hasScans } = useFilteredScans(query, filters);
  const selection = useSelection();
  const selectedScans =
    selection.selectedIds && [...selection.selectedIds].map(scans.getScan).filter(Boolean);
  // Under large type, the search and the selection bar together leave no height for the list.
  const isLargeType = useIsLargeType();
  const isSearchShown = hasScans && !(isLargeType && selectedScans);

  function showAllScans() {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  const header = selectedScans ? (
    <SelectionHeader
      selectedCount={selectedScans.length}
      onSelectAll={() => selection.selectScans(visibleScans)}
      onDone={selection.endSelection}
    />
  ) : (
    <BrowsingHeader hasScans={hasScans} onStartSelection={() => selection.selectScans([])} />
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={header}
      footer={
        selectedScans && (
          <SelectionActions selectedScans={selectedScans} onDone={selection.endSelection} />
        )
      }
    >
      {isSearchShown && (
        <View style={styles.search}>
          <SearchField
            label={t('history.search')}
            fill="card"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      {isSearchShown && <HistoryFilters filters={filters} onChange={setFilters} />}
      <HistoryList
        scans={visibleScans}
        words={words}
        selection={selection}
        isPending={isPending}
        emptyState={<HistoryEmptyState hasScans={hasScans} onShowAll={showAllScans} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
});
