import { Dimensions } from 'react-native';

let fontScale = 1;

/** Makes React Native's Dimensions describe the phone-sized body instead of the browser window. */
export function emulatePhoneWindow() {
  Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
  // react-native-web always reports 1. This listener runs before those of the app's components.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
}

/** Changes the fontScale that layouts read. A browser does not resize the text for it. */
export function setFontScale(nextFontScale) {
  fontScale = nextFontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
