import { defineConfig } from '@playwright/test';
import { getPorts, LOOPBACK_HOST } from './dev/backend/ports.js';
import { getChromiumLaunchOptions } from './dev/run/getChromiumLaunchOptions.js';

/** Lets the flows run beside `npm run dev`. */
const DEFAULT_PORT_OFFSET = 300;

const portOffset = Number(process.env.KENLET_PORT_OFFSET ?? DEFAULT_PORT_OFFSET);
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://${LOOPBACK_HOST}:${getPorts(portOffset).preview}`;

// Workers load this file again, and inherit the value. Runs on a shared preview can overlap.
process.env.KENLET_RUN_NAME ??= runningPreviewUrl ? `run-${process.pid}` : 'latest';

export default defineConfig({
  outputDir: `artifacts/playwright/${process.env.KENLET_RUN_NAME}`,
  reporter: 'list',
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: runningPreviewUrl ? 1 : 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: '**/e2e/screens/**' },
    {
      name: 'screens',
      testDir: 'e2e/screens',
      timeout: 600_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'node dev/startTestServers.js',
        url: baseURL,
        env: { KENLET_PORT_OFFSET: String(portOffset), MODEL_BASE_URL: '' },
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 60_000 },
      },
});
