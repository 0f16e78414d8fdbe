import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useCamera } from './CameraContext';

/** Runs the shutter and the gallery import one at a time, and removes their temporary files. */
export function useCaptureActions({ onPhoto, onShutter, onImport, onBusyChange, importLimit }) {
  const { files, imagePicker } = useServices();
  const { capturePhoto } = useCamera();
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
    runExclusively(async () =>
      consumeUris(await imagePicker.pickImages({ limit: importLimit }), onImport),
    );

  // Android can destroy the activity behind the picker; the choice then arrives here.
  const importPendingImages = useEffectEvent((uris) =>
    runExclusively(() => consumeUris(uris, onImport)),
  );
  useEffect(() => {
    imagePicker.getPendingImages().then((uris) => uris.length > 0 && importPendingImages(uris));
  }, [imagePicker]);

  return { isBusy, pressShutter, importImages };
}
