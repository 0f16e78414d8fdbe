import { useIsFocused, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../hooks/useAccount';

/** Opens Upgrade, once, when the daily quota refuses an analysis that a free user started. */
export function useUpgradeAtLimit(scanId) {
  const { analysis } = useStores();
  const { isPremium } = useAccount();
  const router = useRouter();
  const isFocused = useIsFocused();
  const isRefused = useStore(analysis, (state) => state.refusedScanId === scanId);

  useEffect(() => {
    if (!isRefused || !isFocused) {
      return;
    }
    analysis.clearRefusal();
    if (!isPremium) {
      router.navigate('/upgrade?reason=limit');
    }
  }, [analysis, isFocused, isPremium, isRefused, router]);
}
