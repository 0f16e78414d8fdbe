import { findChromiumPath } from './prerequisites.js';

/** Playwright's launch options for the installed Chromium, which can reach loopback only. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
