import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';
import { useOverlayStore } from '../../contexts/OverlayContext';
import { Toast } from './Toast';

/**
 * Shows the toast in the focused screen's own layout, which keeps it clear of that screen's bars
 * and of the keyboard. While a modal is open, its ModalFrame shows the toast instead.
 */
export function ScreenToast({ position }) {
  const isFocused = useIsFocused();
  const hasModal = useStore(useOverlayStore(), (state) => state.modal !== null);
  return isFocused && !hasModal && <Toast position={position} />;
}
