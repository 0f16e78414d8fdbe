import { selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { useToast } from '../../../hooks/useToast';
import { getCenterPixel, SAMPLE_SIZE_PX, sampleColor } from '../../../utils/color/colorSample';
import { startSamplingLoop } from '../../../utils/color/startSamplingLoop';
import { decodePixels } from '../../../utils/image/readPixels';
import { useCamera } from '../CameraContext';
import { useIsInForeground } from './useIsInForeground';

const INITIAL_STATE = { status: 'reading', sample: null };

/**
 * The color at the camera's center. `status` is 'reading' or 'failed', with a null `sample`, or
 * 'live' or 'frozen'. The camera is ready only while its screen has focus.
 */
export function useLiveColor({ isPaused }) {
  const { captureCenterPng, isReady } = useCamera();
  const { showError } = useToast();
  const isInForeground = useIsInForeground();
  const [{ status, sample }, setState] = useState(INITIAL_STATE);
  const isLive = status === 'reading' || status === 'live';
  const isSampling = isLive && isReady && isInForeground && !isPaused;

  const readSample = useCallback(async () => {
    const pixels = decodePixels(await captureCenterPng(SAMPLE_SIZE_PX));
    return sampleColor(pixels, getCenterPixel(pixels));
  }, [captureCenterPng]);

  useEffect(() => {
    if (!isSampling) {
      return undefined;
    }
    return startSamplingLoop({
      readSample,
      onSample(nextSample) {
        // A sample can arrive between a freeze and the render that stops the loop.
        setState((state) =>
          state.status === 'frozen' ? state : { status: 'live', sample: nextSample },
        );
      },
      onError(error) {
        setState({ status: 'failed', sample: null });
        // The readout itself says that the camera gave no color.
        if (error.code !== ErrorCode.CAPTURE_FAILED) {
          showError(error);
        }
      },
    });
  }, [isSampling, readSample, showError]);

  /** Freezes a live sample, resumes from a frozen one, and retries after a failure. */
  function toggleFreeze() {
    if (sample) {
      selectionAsync();
      setState({ status: isLive ? 'frozen' : 'live', sample });
    } else {
      setState(INITIAL_STATE);
    }
  }

  return { status, sample, toggleFreeze, readSample };
}
