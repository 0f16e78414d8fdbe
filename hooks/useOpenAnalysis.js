import { useStores } from '../contexts/StoresContext';
import { useOpenResult } from './useOpenResult';

/** Returns `openAnalysis(scanId)`, which starts the analysis and replaces this screen with Result. */
export function useOpenAnalysis() {
  const openResult = useOpenResult();
  const { analysis } = useStores();

  return function openAnalysis(scanId) {
    analysis.startAnalysis(scanId);
    openResult(scanId);
  };
}
