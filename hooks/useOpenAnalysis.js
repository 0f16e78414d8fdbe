import { useRouter } from 'expo-router';
import { useStores } from '../contexts/StoresContext';

/** Returns `openAnalysis(scanId)`, which starts the analysis and replaces this screen with Result. */
export function useOpenAnalysis() {
  const router = useRouter();
  const { analysis } = useStores();

  return function openAnalysis(scanId) {
    analysis.startAnalysis(scanId);
    router.replace(`/result/${scanId}`);
  };
}
