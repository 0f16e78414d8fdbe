import { createFirebaseBackend } from './backend/createFirebaseBackend';
import { createCrashReporter } from './createCrashReporter';
import { createAuthPersistence, createNativeServices } from './createNativeServices';

/** The services of a release. app.config.js fails the build if one of these settings is missing. */
export function createDeviceServices() {
  // First, so that it reports a failure of the other adapters.
  const crashReporter = createCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
  const firebaseConfig = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    functionsOrigin: process.env.EXPO_PUBLIC_FUNCTIONS_ORIGIN || undefined,
  };

  return {
    ...createNativeServices(),
    crashReporter,
    backend: createFirebaseBackend({ firebaseConfig, persistence: createAuthPersistence() }),
    billing: null,
    AdBanner: null,
    mediaStorage: null,
  };
}
