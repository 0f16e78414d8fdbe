import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';

/** `selectedIds` is a Set in the order of selection, or null outside selection. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const isFocused = useIsFocused();

  const toggleScan = useCallback((scanId) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(scanId)) {
        nextIds.add(scanId);
      }
      return nextIds;
    });
  }, []);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useAndroidBack(selectedIds && isFocused ? endSelection : null);

  return {
    selectedIds,
    toggleScan,
    endSelection,
    selectScans: (scans) => setSelectedIds(new Set(scans.map((scan) => scan.id))),
  };
}
