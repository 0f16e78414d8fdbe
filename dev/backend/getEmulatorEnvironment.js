import { LOOPBACK_HOST, PROJECT_ID } from './ports.js';

/** The environment that points firebase-admin at the emulators and keeps it off the network. */
export function getEmulatorEnvironment(ports) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
