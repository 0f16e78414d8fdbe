import { Fragment, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useOverlayStore } from '../../contexts/OverlayContext';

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

  return modal && <Fragment key={modal.id}>{modal.render(modal.close)}</Fragment>;
}
