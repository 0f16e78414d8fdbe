import { createContext, use } from 'react';

export const CameraContext = createContext(null);

/**
 * The mounted camera, for a mode's overlay: `mode`, `permission`, `hasError`, `isReady`,
 * `capturePhoto()`, `captureCenterPng(sizePx)` and `subscribeToBarcodes(listener)`.
 */
export function useCamera() {
  return use(CameraContext);
}
