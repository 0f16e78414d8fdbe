import { useMemo } from 'react';
import { useOverlayStore } from '../contexts/OverlayContext';

/** Each function takes the props of its component in ModalHost and resolves with the answer. */
export function useDialogs() {
  const { openModal } = useOverlayStore();

  return useMemo(
    () => ({
      /** For custom content: `showModal((close) => <Dialog …/>)`, or a `<Sheet>`. */
      showModal: (render) => openModal('custom', { render }),
      /** Resolves to whether the user confirmed. */
      confirmAction: async (props) => Boolean(await openModal('confirm', props)),
      /** Resolves to the trimmed text, or undefined. */
      promptText: (props) => openModal('prompt', props),
      /** Resolves to the chosen element of `options`, or undefined. */
      chooseOption: (props) => openModal('options', props),
    }),
    [openModal],
  );
}
