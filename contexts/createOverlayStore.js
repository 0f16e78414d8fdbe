import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { DURATIONS_MS } from '../constants/tokens';

/** The one toast and the one modal (a dialog or a sheet) of the app. */
export function createOverlayStore() {
  const store = createStore(() => ({ toast: null, modal: null }));
  let overlayCount = 0;
  let toastTimer;

  function hideToast() {
    clearTimeout(toastTimer);
    store.setState({ toast: null });
  }

  function showToast({ durationMs = DURATIONS_MS.toast, ...toast }) {
    clearTimeout(toastTimer);
    toastTimer = setTimeout(hideToast, durationMs);
    overlayCount += 1;
    store.setState({ toast: { ...toast, id: overlayCount } });
  }

  /** Resolves to the value given to `close`, which is undefined for a dismissal. */
  function openModal(type, props) {
    // KeyboardAvoidingView ignores a keyboard that is open when it mounts, which would cover a sheet.
    Keyboard.dismiss();
    store.getState().modal?.close();
    overlayCount += 1;
    const id = overlayCount;
    return new Promise((resolve) => {
      function close(value) {
        if (store.getState().modal?.id === id) {
          store.setState({ modal: null });
        }
        resolve(value);
      }
      store.setState({ modal: { id, type, props, close } });
    });
  }

  return { ...store, showToast, hideToast, openModal };
}
