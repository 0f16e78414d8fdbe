import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useCameraPermission } from './useCameraPermission';

const PURPOSES_BY_MODE = { barcode: 'barcode', color: 'color' };

/** Returns the `camera` that overlays use, and the props of the one Camera, or null to unmount it. */
export function useCameraSession(mode) {
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState('starting');
  const [isLightOn, setIsLightOn] = useState(false);
  const [isSuspended, setIsSuspended] = useState(false);
  const [barcodeListeners] = useState(() => new Set());
  const cameraRef = useRef(null);

  const hasError = status === 'error';
  const isMounted = permission === 'granted' && isFocused && !isSuspended && !hasError;
  if (!isMounted && status === 'ready') {
    setStatus('starting');
  }

  const actions = useMemo(
    () => ({
      capturePhoto: () => cameraRef.current.capturePhoto(),
      captureCenterPng: (sizePx) => cameraRef.current.captureCenterPng(sizePx),
      subscribeToBarcodes(listener) {
        barcodeListeners.add(listener);
        return () => barcodeListeners.delete(listener);
      },
      /** Unmounts the Camera until the returned function is called. */
      suspendCamera() {
        setIsSuspended(true);
        return () => setIsSuspended(false);
      },
      toggleLight: () => setIsLightOn((wasOn) => !wasOn),
      restartCamera: () => setStatus('starting'),
    }),
    [barcodeListeners],
  );

  // Stable handlers: on Android a changed prop can restart the camera.
  const onReady = useCallback(() => setStatus('ready'), []);
  const onError = useCallback(() => setStatus('error'), []);
  const onBarcodeScanned = useCallback(
    (event) => barcodeListeners.forEach((listener) => listener(event)),
    [barcodeListeners],
  );

  const purpose = PURPOSES_BY_MODE[mode] ?? 'photo';
  const isReady = isMounted && status === 'ready';
  return {
    camera: { ...actions, mode, permission, requestPermission, hasError, isReady, isLightOn },
    cameraProps: isMounted
      ? { ref: cameraRef, purpose, isLightOn, onReady, onError, onBarcodeScanned }
      : null,
  };
}
