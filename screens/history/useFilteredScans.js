import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { countDueCards } from '../../utils/flashcards/schedule';
import { createSearchIndex } from '../../utils/search/createSearchIndex';
import { splitQuery } from '../../utils/search/foldText';

export const NO_FILTERS = { mode: null, isFavorite: false, isDue: false };

function applyFilters(scans, { mode, isFavorite, isDue }, now) {
  return scans.filter(
    (scan) =>
      (!mode || scan.mode === mode) &&
      (!isFavorite || scan.favorite) &&
      (!isDue || countDueCards(scan, now) > 0),
  );
}

/** The scans that match `query` and `filters`. `isPending` is true while more may still match. */
export function useFilteredScans(query, filters) {
  const { clock } = useServices();
  const scanStore = useStores().scans;
  const { scans, isLoaded } = useStore(scanStore);
  const [searchIndex] = useState(createSearchIndex);
  const [isIndexReady, setIsIndexReady] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const words = useMemo(() => splitQuery(deferredQuery), [deferredQuery]);
  const hasWords = words.length > 0;
  const needsIndex = hasWords && !isIndexReady;

  useEffect(() => {
    if (needsIndex && isLoaded) {
      searchIndex.prepareScans(scanStore.getState().scans).then(() => setIsIndexReady(true));
    }
  }, [isLoaded, needsIndex, scanStore, searchIndex]);

  const visibleScans = useMemo(() => {
    if (needsIndex) {
      return [];
    }
    const matches = hasWords ? searchIndex.searchScans(scans, words) : scans;
    return filters === NO_FILTERS ? matches : applyFilters(matches, filters, clock.now());
  }, [clock, filters, hasWords, needsIndex, scans, searchIndex, words]);

  return { visibleScans, words, isPending: needsIndex || !isLoaded, hasScans: scans.length > 0 };
}
