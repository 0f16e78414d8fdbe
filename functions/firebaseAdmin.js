import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// Initialized on first use: the CLI loads this module without credentials to list the functions.
function getAdminApp() {
  return getApps().find((app) => app.name === '[DEFAULT]') ?? initializeApp();
}

export function getDatabase() {
  return getFirestore(getAdminApp());
}

export function getAdminAuth() {
  return getAuth(getAdminApp());
}
