import { useMemo } from 'react';
import { ActionSheet } from '../components/overlays/ActionSheet';
import { ConfirmDialog } from '../components/overlays/ConfirmDialog';
import { PromptDialog } from '../components/overlays/PromptDialog';
import { useOverlayStore } from '../contexts/OverlayContext';

/** Each function takes its component's props and resolves when the user has answered. */
export function useDialogs() {
  const { showModal } = useOverlayStore();

  return useMemo(
    () => ({
      /** For custom content: `showModal((close) => <Dialog …/>)`, or a `<Sheet>`. */
      showModal,
      /** Resolves to whether the user confirmed. */
      confirmAction: async (props) =>
        Boolean(await showModal((close) => <ConfirmDialog {...props} onClose={close} />)),
      /** Resolves to the trimmed text, or undefined. */
      promptText: (props) => showModal((close) => <PromptDialog {...props} onClose={close} />),
      /** Resolves to the chosen element of `options`, or undefined. */
      chooseOption: (props) => showModal((close) => <ActionSheet {...props} onClose={close} />),
    }),
    [showModal],
  );
}
