import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { SelectionActions } from './SelectionActions';
import { NO_FILTERS, useFilteredScans } from './useFilteredScans';
import { useSelection } from './useSelection';

export function HistoryScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { scans } = useStores();
  const unreadableCount = useStore(scans, (state) => state.unreadableCount);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { visibleScans, words, isPending, hasScans } = useFilteredScans(query, filters);
  const selection = useSelection();
  const selectedScans =
    selection.selectedIds && [...selection.selectedIds].map(scans.getScan).filter(Boolean);

  function showAllScans() {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  const header = selectedScans ? (
    <TabHeader title={t('history.selectedCount', { count: selectedScans.length })}>
      <TextButton
        label={t('history.selectAll')}
        onPress={() => selection.selectScans(visibleScans)}
      />
      <IconButton icon="close" label={t('common.done')} onPress={selection.endSelection} />
    </TabHeader>
  ) : (
    <TabHeader title={t('common.tabs.history')}>
      {hasScans && (
        <IconButton
          icon="checkmark-circle-outline"
          label={t('history.select')}
          onPress={() => selection.selectScans([])}
        />
      )}
      <IconButton
        icon="color-palette-outline"
        label={t('history.palettes')}
        onPress={() => router.navigate('/palettes')}
      />
    </TabHeader>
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
      <View style={styles.controls}>
        {unreadableCount > 0 && (
          <Notice
            icon="warning-outline"
            message={t('history.unreadable', { count: unreadableCount })}
          />
        )}
        {hasScans && (
          <SearchField
            label={t('history.search')}
            fill="card"
            value={query}
            onChangeText={setQuery}
          />
        )}
      </View>
      {hasScans && <HistoryFilters filters={filters} onChange={setFilters} />}
      <HistoryList
        scans={visibleScans}
        words={words}
        selection={selection}
        emptyState={
          <HistoryEmptyState isPending={isPending} hasScans={hasScans} onShowAll={showAllScans} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
});
