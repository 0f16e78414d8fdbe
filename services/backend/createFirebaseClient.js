import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

/** Creates one named Firebase app instance, which holds at most one signed-in user. */
export function createFirebaseClient(appName, { firebaseConfig, persistence, emulator }) {
  const { functionsOrigin, ...appOptions } = firebaseConfig;
  const app = initializeApp(appOptions, appName);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app, functionsOrigin);
  const firestore = getFirestore(app);

  if (emulator) {
    const { host, authPort, firestorePort, functionsPort } = emulator;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, host, functionsPort);
    connectFirestoreEmulator(firestore, host, firestorePort);
  }

  return { auth, functions, firestore };
}
