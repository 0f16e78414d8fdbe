import { createContext, use } from 'react';

export const CameraContext = createContext(null);

/** The `camera` of useCameraSession, for a mode's overlay. */
export function useCamera() {
  return use(CameraContext);
}
