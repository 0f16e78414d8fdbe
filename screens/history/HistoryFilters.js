import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { MODE_IDS } from '../../constants/modes';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { NO_FILTERS } from './useFilteredScans';

function FilterChip({ isSelected, ...chipProps }) {
  return <Chip role="checkbox" aria-checked={isSelected} isSelected={isSelected} {...chipProps} />;
}

export function HistoryFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const hasFlashcards = useStore(useStores().scans, (state) =>
    state.scans.some((scan) => scan.flashcards),
  );
  const { mode, isFavorite, isDue } = filters;
  const changeFilters = (changes) => onChange({ ...filters, ...changes });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        label={t('history.all')}
        isSelected={!mode && !isFavorite && !isDue}
        onPress={() => onChange(NO_FILTERS)}
      />
      <FilterChip
        label={t('history.favorites')}
        icon="star-outline"
        isSelected={isFavorite}
        onPress={() => changeFilters({ isFavorite: !isFavorite })}
      />
      {(hasFlashcards || isDue) && (
        <FilterChip
          label={t('history.due')}
          icon="albums-outline"
          isSelected={isDue}
          onPress={() => changeFilters({ isDue: !isDue })}
        />
      )}
      {MODE_IDS.map((modeId) => (
        <FilterChip
          key={modeId}
          label={t(`modes.${modeId}.name`)}
          isSelected={modeId === mode}
          onPress={() => changeFilters({ mode: modeId === mode ? null : modeId })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
