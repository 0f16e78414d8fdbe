import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';

function subscribeToSetting(devSettings, name, listener) {
  return devSettings.subscribe((settings, previousSettings) => {
    if (settings[name] !== previousSettings[name]) {
      listener();
    }
  });
}

function combineUnsubscribes(unsubscribeFunctions) {
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function withOfflineMode(connectivity, devSettings) {
  const isOnline = () => connectivity.isOnline() && !devSettings.getState().isOffline;
  return {
    isOnline,
    subscribe: (listener) =>
      combineUnsubscribes([
        connectivity.subscribe(() => listener(isOnline())),
        subscribeToSetting(devSettings, 'isOffline', () => listener(isOnline())),
      ]),
  };
}

function withPermissionOverride(cameraPermission, devSettings) {
  return {
    async getStatus() {
      const status = devSettings.getState().cameraPermission;
      return status === 'granted' ? cameraPermission.getStatus() : status;
    },
    async request() {
      if (devSettings.getState().cameraPermission === 'denied') {
        return 'denied';
      }
      devSettings.setState({ cameraPermission: 'granted' });
      return cameraPermission.request();
    },
  };
}

/** A user changes a permission in the system settings, and then returns to the foreground. */
function withForegroundOnPermissionChange(appState, devSettings) {
  return {
    ...appState,
    subscribeToForeground: (listener) =>
      combineUnsubscribes([
        appState.subscribeToForeground(listener),
        subscribeToSetting(devSettings, 'cameraPermission', listener),
      ]),
  };
}

function withFullDisk(service, methodNames, devSettings) {
  const methods = methodNames.map((methodName) => [
    methodName,
    async (...parameters) => {
      if (devSettings.getState().isDiskFull) {
        throw new AppError(ErrorCode.STORAGE_FULL, `${methodName} failed: isDiskFull=true`);
      }
      return service[methodName](...parameters);
    },
  ]);
  return { ...service, ...Object.fromEntries(methods) };
}

/** Returns `deviceServices` with the device faults that `devSettings` turns on. */
export function withFaults(deviceServices, devSettings) {
  const { appState, cameraPermission, connectivity, files, keyValueStorage } = deviceServices;
  return {
    ...deviceServices,
    appState: withForegroundOnPermissionChange(appState, devSettings),
    cameraPermission: withPermissionOverride(cameraPermission, devSettings),
    connectivity: withOfflineMode(connectivity, devSettings),
    files: withFullDisk(
      files,
      ['writeFile', 'writeCacheFile', 'createCacheFileWriter'],
      devSettings,
    ),
    keyValueStorage: withFullDisk(keyValueStorage, ['setItem'], devSettings),
  };
}
