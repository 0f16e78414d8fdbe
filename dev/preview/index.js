import '@expo/metro-runtime';
import { emulatePhoneWindow } from './emulatePhoneWindow';

emulatePhoneWindow();

// Skia reads globalThis.CanvasKit when it is imported, so the app is loaded afterwards.
globalThis.CanvasKitInit({ locateFile: (fileName) => `/vendor/${fileName}` }).then((canvasKit) => {
  globalThis.CanvasKit = canvasKit;
  require('./startPreview').startPreview();
});
