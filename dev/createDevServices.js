import { createFirebaseBackend } from '../services/backend/createFirebaseBackend';
import { PROJECT_ID } from './backend/ports.js';
import { devSettings } from './controlPanel/devSettings';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeMediaStorage } from './fakes/createFakeMediaStorage';
import { FakeAdBanner } from './fakes/FakeAdBanner';
import { installOfflineFetch } from './fakes/installOfflineFetch';
import { withCameraError } from './fakes/withCameraError';
import { withFaults } from './fakes/withFaults';
import { withModelBehavior } from './fakes/withModelBehavior';
import { withoutDevKeys } from './fakes/withoutDevKeys';
import { withSampleGallery } from './fakes/withSampleGallery';

const FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo-api-key', appId: 'demo-app-id' };

/**
 * Completes a dev entry's `deviceServices` with the emulated backend, the fake vendors and the
 * faults of the control panel. `connection` comes from createDevConnection.
 */
export function createDevServices({ deviceServices, persistence, connection }) {
  const { emulator, devServer } = connection;
  installOfflineFetch({ devSettings, emulator });
  const backend = createFirebaseBackend({ firebaseConfig: FIREBASE_CONFIG, persistence, emulator });
  const { Camera, files, imagePicker, keyValueStorage } = deviceServices;
  const { storeBehavior, mediaStorageBehavior } = devSettings.getState();
  const billing = createFakeBilling({ devSettings, devServerUrl: devServer.url, keyValueStorage });
  const mediaStorage = createFakeMediaStorage({ devSettings, files });

  return {
    ...withFaults(
      { ...deviceServices, keyValueStorage: withoutDevKeys(keyValueStorage) },
      devSettings,
    ),
    Camera: withCameraError(Camera, devSettings),
    imagePicker: withSampleGallery(imagePicker, { devSettings, devServer, files }),
    backend: withModelBehavior(backend, { devSettings, devServer }),
    crashReporter: consoleCrashReporter,
    billing: storeBehavior === 'missing' ? null : billing,
    AdBanner: FakeAdBanner,
    mediaStorage: mediaStorageBehavior === 'missing' ? null : mediaStorage,
  };
}
