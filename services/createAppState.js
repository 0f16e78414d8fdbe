import { AppState } from 'react-native';

function subscribeToActivity(expectedIsActive, listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === expectedIsActive) {
      listener();
    }
  });
  return () => subscription.remove();
}

export function createAppState() {
  return {
    subscribeToForeground: (listener) => subscribeToActivity(true, listener),
    /** Includes iOS's 'inactive' state, so `listener` can run twice in a row. */
    subscribeToBackground: (listener) => subscribeToActivity(false, listener),
  };
}
