import { useIsFocused } from 'expo-router';
import { useHasModal } from '../../hooks/useHasModal';
import { Toast } from './Toast';

/**
 * Shows the toast in the focused screen's own layout, which keeps it clear of that screen's bars
 * and of the keyboard. While a modal is open, its ModalFrame shows the toast instead.
 */
export function ScreenToast({ position }) {
  const isFocused = useIsFocused();
  const hasModal = useHasModal();
  return isFocused && !hasModal && <Toast position={position} />;
}
