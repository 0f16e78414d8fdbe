import { createContext, use } from 'react';

export const OverlayContext = createContext(null);

export function useOverlayStore() {
  return use(OverlayContext);
}
