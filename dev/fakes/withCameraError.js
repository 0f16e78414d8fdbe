import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';

function FailingCamera({ onError }) {
  const reportError = useEffectEvent(() =>
    onError(new AppError(ErrorCode.CAPTURE_FAILED, 'The camera failed: hasCameraError=true')),
  );
  useEffect(() => {
    reportError();
  }, []);
  return null;
}

/** Returns a Camera that fails to start while `devSettings.hasCameraError` is set. */
export function withCameraError(Camera, devSettings) {
  return function CameraWithError(props) {
    const hasCameraError = useStore(devSettings, (settings) => settings.hasCameraError);
    return hasCameraError ? <FailingCamera onError={props.onError} /> : <Camera {...props} />;
  };
}
