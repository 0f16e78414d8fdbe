import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings, openURL } from 'expo-linking';

import { getReactNativePersistence } from 'firebase/auth';
import { createCamera } from './camera/createCamera';
import { createCameraPermission } from './camera/createCameraPermission';
import { createFiles } from './createFiles';
import { createPortableServices } from './createPortableServices';
import { createPrinter } from './createPrinter';
import { createSharing } from './createSharing';
import { createSystemAppearance } from './createSystemAppearance';
import { createImages } from './images/createImages';
import { PdfViewer } from './PdfViewer';
import { TabLayout } from './TabLayout';

/** Every adapter for the phone's hardware and operating system. */
export function createNativeServices() {
  const files = createFiles();
  return {
    ...createPortableServices(),
    files,
    images: createImages({ files }),
    sharing: createSharing(),
    printer: createPrinter({ files }),
    links: { openUrl: openURL, openSettings },
    systemAppearance: createSystemAppearance(),
    cameraPermission: createCameraPermission(),
    Camera: createCamera({ files }),
    PdfViewer,
    TabLayout,
  };
}

/** Without it, Firebase forgets its users when the app restarts. */
export function createAuthPersistence() {
  return getReactNativePersistence(AsyncStorage);
}
