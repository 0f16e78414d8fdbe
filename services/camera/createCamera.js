import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { createCameraCapture } from './createCameraCapture';

/** One object for every render: a changed prop can restart Android's camera. */
const BARCODE_SCANNER_SETTINGS = {
  barcodeTypes: [
    'aztec',
    'codabar',
    'code39',
    'code93',
    'code128',
    'datamatrix',
    'ean8',
    'ean13',
    'itf14',
    'pdf417',
    'qr',
    'upc_a',
    'upc_e',
  ],
};
/** expo-camera exposes no frames, so live color is a loop of small captures. */
const COLOR_PICTURE_SIZE = '640x480';

/**
 * Returns the Camera component. `isLightOn` fires the flash for the purpose 'photo', and keeps the
 * torch lit for 'barcode' and 'color'.
 */
export function createCamera({ files }) {
  return function Camera({
    ref,
    purpose,
    isLightOn = false,
    onReady,
    onError,
    onBarcodeScanned,
    style,
  }) {
    const cameraViewRef = useRef(null);
    const [capture] = useState(() =>
      createCameraCapture({ files, getCameraView: () => cameraViewRef.current }),
    );
    const isPhoto = purpose === 'photo';
    const pictureSize = purpose === 'color' ? COLOR_PICTURE_SIZE : undefined;

    useImperativeHandle(ref, () => capture, [capture]);

    useEffect(() => {
      capture.delayCaptures();
    }, [capture, pictureSize]);

    return (
      <CameraView
        ref={cameraViewRef}
        style={style}
        animateShutter={false}
        flash={isLightOn && isPhoto ? 'on' : 'off'}
        enableTorch={isLightOn && !isPhoto}
        pictureSize={pictureSize}
        barcodeScannerSettings={BARCODE_SCANNER_SETTINGS}
        onBarcodeScanned={onBarcodeScanned}
        onCameraReady={onReady}
        onMountError={({ message }) => onError(new AppError(ErrorCode.CAPTURE_FAILED, message))}
      />
    );
  };
}
