import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useOverlayStore } from '../../contexts/OverlayContext';
import { ActionSheet } from './ActionSheet';
import { ConfirmDialog } from './ConfirmDialog';
import { PromptDialog } from './PromptDialog';

const MODAL_COMPONENTS = {
  confirm: ConfirmDialog,
  prompt: PromptDialog,
  options: ActionSheet,
  custom: ({ render, onClose }) => render(onClose),
};

/** Not a native Modal: iOS cannot present a share sheet or a picker while one is closing. */
export function ModalHost() {
  const modal = useStore(useOverlayStore(), (state) => state.modal);

  useEffect(() => {
    if (!modal || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.close();
      return true;
    });
    return () => subscription.remove();
  }, [modal]);

  if (!modal) {
    return null;
  }
  const Modal = MODAL_COMPONENTS[modal.type];
  return <Modal key={modal.id} {...modal.props} onClose={modal.close} />;
}
