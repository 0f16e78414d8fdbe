import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Well-formed values that let the release configuration build. Nothing connects to them. */
export const RELEASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'release-check.invalid',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-check',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:0:web:0',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@release-check.invalid/1',
};

export function runExpo(args, { cwd = PROJECT_DIRECTORY, settings = RELEASE_SETTINGS } = {}) {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'kenlet-release-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function listFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
