import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useCamera } from './CameraContext';

/** Runs the shutter and the gallery import one at a time, and removes their temporary files. */
export function useCaptureActions({
  onPhoto,
  onShutter,
  onImport,
  onBusyChange,
  importLimit,
  importTarget,
}) {
  const { files } = useServices();
  const { imageImport } = useStores();
  const { mode, capturePhoto } = useCamera();
  const [isBusy, setIsBusy] = useState(false);

  const runExclusively = useGuardedAction(async (task) => {
    setIsBusy(true);
    onBusyChange?.(true);
    try {
      await task();
    } finally {
      setIsBusy(false);
      onBusyChange?.(false);
    }
  });

  async function consumeUris(uris, consume) {
    try {
      if (uris.length > 0) {
        await consume(uris);
      }
    } finally {
      await Promise.allSettled(uris.map((uri) => files.removeUri(uri)));
    }
  }

  const pressShutter = () =>
    runExclusively(async () => {
      impactAsync(ImpactFeedbackStyle.Medium);
      await (onShutter ? onShutter() : consumeUris([await capturePhoto()], onPhoto));
    });

  const importImages = () =>
    runExclusively(async () => {
      const target = { mode, ...importTarget };
      await consumeUris(await imageImport.pickImages({ limit: importLimit, target }), onImport);
    });

  // Android can destroy the activity behind the picker; the choice then arrives here.
  const importPendingImages = useEffectEvent((uris) =>
    runExclusively(() => consumeUris(uris, onImport)),
  );
  useEffect(() => {
    imageImport
      .takePendingImages(mode)
      .then((uris) => uris.length > 0 && importPendingImages(uris));
  }, [imageImport, mode]);

  return { isBusy, pressShutter, importImages };
}
