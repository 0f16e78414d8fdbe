import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';

export function useIsInForeground() {
  const { appState } = useServices();
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => appState.subscribeToForeground(() => setIsInForeground(true)), [appState]);
  useEffect(() => appState.subscribeToBackground(() => setIsInForeground(false)), [appState]);

  return isInForeground;
}
