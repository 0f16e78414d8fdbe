import { fileURLToPath } from 'node:url';
import express from 'express';
import { assertPortsAvailable } from './backend/assertPortsAvailable.js';
import { getPorts, LOOPBACK_HOST } from './backend/ports.js';
import { startBackend } from './backend/startBackend.js';
import { startDevServer } from './backend/startDevServer.js';
import { copyBrowserLibraries } from './run/copyBrowserLibraries.js';
import { exportPreview } from './run/expoCli.js';
import { assertPrerequisites } from './run/prerequisites.js';
import { runServers } from './run/runServers.js';
import { startPrintServer } from './run/startPrintServer.js';

const EXPORT_DIRECTORY = fileURLToPath(new URL('./preview/dist', import.meta.url));

const ports = getPorts();

function startPreviewServer() {
  const router = express.Router();
  router.use(express.static(EXPORT_DIRECTORY));
  router.use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
  return startDevServer({ host: LOOPBACK_HOST, port: ports.preview, routers: [router] });
}

// Playwright starts the flows when the preview's port answers, so that server starts last.
await runServers([
  () => assertPrerequisites(),
  () => assertPortsAvailable(LOOPBACK_HOST, ports),
  copyBrowserLibraries,
  () => exportPreview(EXPORT_DIRECTORY),
  () => startBackend(),
  () => startPrintServer(ports.printer),
  startPreviewServer,
]);
