import { useStore } from 'zustand';
import { useOverlayStore } from '../contexts/OverlayContext';

/** Whether a dialog or a sheet is open. */
export function useHasModal() {
  return useStore(useOverlayStore(), (state) => state.modal !== null);
}
