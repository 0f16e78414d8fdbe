import { useStore } from 'zustand';
import { useOverlayStore } from '../../contexts/OverlayContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { ActionSheet } from './ActionSheet';
import { ConfirmDialog } from './ConfirmDialog';
import { ProgressDialog } from './ProgressDialog';
import { PromptDialog } from './PromptDialog';

const MODAL_COMPONENTS = {
  confirm: ConfirmDialog,
  prompt: PromptDialog,
  options: ActionSheet,
  progress: ProgressDialog,
  custom: ({ render, onClose }) => render(onClose),
};

/** Not a native Modal: iOS cannot present a share sheet or a picker while one is closing. */
export function ModalHost() {
  const modal = useStore(useOverlayStore(), (state) => state.modal);
  useAndroidBack(modal?.close);

  if (!modal) {
    return null;
  }
  const Modal = MODAL_COMPONENTS[modal.type];
  return <Modal key={modal.id} {...modal.props} onClose={modal.close} />;
}
