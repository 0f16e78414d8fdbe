import { useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { AppError } from '../../../utils/AppError.js';
import { readScanEvents } from './readScanEvents';

const FRAME_INTERVAL_MS = 150;
const PHOTO_QUALITY = 0.92;
const DEFAULT_SAMPLE_NAME = 'document';
const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** Draws the center `width` × `height` pixels of `image`. */
function drawFrame(image, width = image.naturalWidth, height = image.naturalHeight) {
  const canvas = new OffscreenCanvas(width, height);
  const left = Math.floor((image.naturalWidth - width) / 2);
  const top = Math.floor((image.naturalHeight - height) / 2);
  canvas.getContext('2d', { willReadFrequently: true }).drawImage(image, -left, -top);
  return canvas;
}

function createCapture(imageRef) {
  async function captureBlob(encodeOptions, sizePx) {
    try {
      const image = imageRef.current;
      await image.decode();
      return await drawFrame(image, sizePx, sizePx).convertToBlob(encodeOptions);
    } catch (error) {
      throw new AppError(ErrorCode.CAPTURE_FAILED, 'The camera shows no sample', { cause: error });
    }
  }

  return {
    async capturePhoto() {
      return URL.createObjectURL(await captureBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }));
    },
    async captureCenterPng(sizePx) {
      const blob = await captureBlob({ type: 'image/png' }, sizePx);
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}

/** Decodes the image at `loadedUrl` once and reports its barcodes on every frame, as a camera does. */
function useScanEvents(imageRef, loadedUrl, onBarcodeScanned) {
  const isScanning = Boolean(loadedUrl && onBarcodeScanned);
  const reportEvent = useEffectEvent((event) => onBarcodeScanned?.(event));

  useEffect(() => {
    if (!isScanning) {
      return undefined;
    }
    const image = imageRef.current;
    const canvas = drawFrame(image);
    const frame = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    let events = [];
    readScanEvents(frame, { width: image.clientWidth, height: image.clientHeight }).then(
      (decodedEvents) => {
        events = decodedEvents;
      },
    );
    const timer = setInterval(
      () => events.forEach((event) => reportEvent(event)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [imageRef, loadedUrl, isScanning]);
}

/** Returns a Camera whose viewfinder is `devSettings.sampleName`, or the sample named like the mode. */
export function createFakeCamera({ devSettings, devServer }) {
  return function FakeCamera({ ref, onReady, onError, onBarcodeScanned, style }) {
    const { mode } = useGlobalSearchParams();
    const sampleName = useStore(devSettings, (settings) => settings.sampleName);
    const sampleUrl = devServer.getSampleUrl(sampleName ?? mode ?? DEFAULT_SAMPLE_NAME);
    const imageRef = useRef(null);
    const [loadedUrl, setLoadedUrl] = useState(null);

    useImperativeHandle(ref, () => createCapture(imageRef), []);
    useScanEvents(imageRef, loadedUrl === sampleUrl ? loadedUrl : null, onBarcodeScanned);

    function handleLoad() {
      setLoadedUrl(sampleUrl);
      onReady();
    }

    function handleError() {
      onError(new AppError(ErrorCode.CAPTURE_FAILED, `Cannot load sampleUrl=${sampleUrl}`));
    }

    return (
      <View style={style}>
        <img
          ref={imageRef}
          src={sampleUrl}
          alt=""
          crossOrigin="anonymous"
          draggable={false}
          style={IMAGE_STYLE}
          onLoad={handleLoad}
          onError={handleError}
        />
      </View>
    );
  };
}
