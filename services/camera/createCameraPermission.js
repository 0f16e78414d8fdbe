import { Camera } from 'expo-camera';

/** Android can ask again after one refusal, iOS cannot. Only 'denied' needs the system settings. */
function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createCameraPermission() {
  return {
    getStatus: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
    request: async () =>
      (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied',
  };
}
