import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { MAX_IMAGE_LONG_SIDE_PX } from '../../../functions/shared/limits';
import { useToast } from '../../../hooks/useToast';
import { sampleColor } from '../../../utils/color/colorSample';
import { decodePixels } from '../../../utils/image/readPixels';

/**
 * The image to pick a color from, as `{ uri, width, height, isSaved, sampleAt(point) }`, or null.
 * `uri` is a temporary lossless copy. The image of `reanalyzedScan` opens on mount.
 */
export function useColorImage(reanalyzedScan) {
  const { t } = useTranslation();
  const { createId, files, images } = useServices();
  const { showToast } = useToast();
  const [image, setImage] = useState(null);
  const [savedImagePath, setSavedImagePath] = useState(reanalyzedScan?.imageUris[0]);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    return () => image && files.removeUri(image.uri);
  }, [files, image]);

  async function openImage(sourceUri, { isSaved = false } = {}) {
    const { bytes } = await images.createPng(sourceUri, { maxLongSidePx: MAX_IMAGE_LONG_SIDE_PX });
    const pixels = decodePixels(bytes);
    const { width, height } = pixels;
    const uri = await files.writeCacheFile(`${createId()}.png`, bytes);
    if (isMountedRef.current) {
      setImage({ uri, width, height, isSaved, sampleAt: (point) => sampleColor(pixels, point) });
    } else {
      await files.removeUri(uri);
    }
  }

  const openSavedImage = useEffectEvent((path) =>
    openImage(files.getFileUri(path), { isSaved: true })
      .catch(() => showToast(t('color.capture.savedImageUnreadable')))
      .finally(() => setSavedImagePath(undefined)),
  );
  useEffect(() => {
    if (savedImagePath) {
      openSavedImage(savedImagePath);
    }
  }, [savedImagePath]);

  return {
    image,
    isOpeningSavedImage: Boolean(savedImagePath),
    openImage,
    closeImage: () => setImage(null),
  };
}
