import { useStore } from 'zustand';
import { useStores } from '../contexts/StoresContext';

/** The scan, or null while it is not loaded and after it is deleted. */
export function useScan(scanId) {
  const { scans } = useStores();
  return useStore(scans, () => scans.getScan(scanId));
}
