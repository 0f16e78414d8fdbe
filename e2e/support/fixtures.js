import { test as baseTest, expect } from '@playwright/test';
import { createDevConnection } from '../../dev/createDevConnection.js';
import { trackMediaQueries } from './colorScheme.js';

/** Chromium itself logs every HTTP error status, also one that the app expects and handles. */
const HTTP_STATUS_MESSAGE = /^Failed to load resource: the server responded with a status of/;
/** Reanimated's notice about the setting that the screenshots turn on. */
const REDUCED_MOTION_MESSAGE = /^\[Reanimated\] Reduced motion setting is enabled/;
const MAX_PROBLEM_CHARACTERS = 1500;
const METRO_SOCKET_URL = /\/(hot|message)$/;

function isConsoleProblem(message, { emulator, devServer }) {
  const backendOrigins = [emulator.authPort, emulator.firestorePort, emulator.functionsPort]
    .map((port) => `http://${emulator.host}:${port}`)
    .concat(devServer.url);
  const isBackendStatus =
    HTTP_STATUS_MESSAGE.test(message.text()) &&
    backendOrigins.some((origin) => message.location().url.startsWith(origin));
  const isExpected = isBackendStatus || REDUCED_MOTION_MESSAGE.test(message.text());
  return ['error', 'warning'].includes(message.type()) && !isExpected;
}

function shortenProblem(text) {
  return text.replace(/http:\S+\.bundle\?[^:\s)]*/g, 'bundle').slice(0, MAX_PROBLEM_CHARACTERS);
}

export const test = baseTest.extend({
  /** The client of dev/controlPanel/createDevServerClient.js: mail, logins, quota and jobs. */
  devServer: async ({ baseURL }, provide) => {
    await provide(createDevConnection('preview', baseURL).devServer);
  },

  /** A page that fails its test on any console error, console warning or uncaught error. */
  page: async ({ page, baseURL }, provide) => {
    const connection = createDevConnection('preview', baseURL);
    const problems = new Set();
    page.on('pageerror', (error) => problems.add(shortenProblem(error.stack ?? error.message)));
    page.on('console', (message) => {
      if (isConsoleProblem(message, connection)) {
        problems.add(
          shortenProblem(`${message.type()}: ${message.text()} (${message.location().url})`),
        );
      }
    });
    // On a running `npm run dev`, an edit would otherwise reload the page during the test.
    await page.routeWebSocket(METRO_SOCKET_URL, () => {});
    await trackMediaQueries(page);
    await page.addInitScript(() => {
      window.openedUrls = [];
      window.open = (url) => {
        window.openedUrls.push(url);
        return null;
      };
    });

    await provide(page);

    expect([...problems], 'console errors and warnings').toEqual([]);
  },
});
