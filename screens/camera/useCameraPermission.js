import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** `permission` is null until it is known. It is read again on return from Settings. */
export function useCameraPermission() {
  const { appState, cameraPermission } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const refreshPermission = () => cameraPermission.getStatus().then(setPermission);
    refreshPermission();
    return appState.subscribeToForeground(refreshPermission);
  }, [appState, cameraPermission]);

  async function requestPermission() {
    setPermission(await cameraPermission.request());
  }

  return { permission, requestPermission };
}
