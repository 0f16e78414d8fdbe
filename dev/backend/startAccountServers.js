import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Router } from 'express';
import { createDevAccountServices } from '../functions/createDevAccountServices.js';
import { createDevCoreServices } from '../functions/createDevCoreServices.js';
import { testLogins } from '../testLogins.js';
import { completeDeletionRequests } from './completeDeletionRequests.js';
import {
  createFakeAppStore,
  createSigningChain,
  getVerifierSettings,
} from './createFakeAppStore.js';
import { createLoginSeeder } from './createLoginSeeder.js';
import { startMailServer } from './startMailServer.js';

/** The chain is kept with the emulators' data, so that a receipt of an earlier run stays valid. */
async function loadSigningChain(dataDirectory) {
  if (!dataDirectory) {
    return createSigningChain();
  }
  const chainPath = path.join(dataDirectory, 'storeSigningChain.json');
  if (!existsSync(chainPath)) {
    await mkdir(dataDirectory, { recursive: true });
    await writeFile(chainPath, JSON.stringify(await createSigningChain()), { mode: 0o600 });
  }
  return JSON.parse(await readFile(chainPath, 'utf8'));
}

function createRouter({ services, mailServer, appStore, seedLogin }) {
  const router = Router();

  router.get('/mail', (request, response) => {
    response.json(mailServer.listMessages(request.query.to));
  });

  router.post('/store/receipts', async (request, response) => {
    const { productId, accountToken, expiresAt } = request.body;
    const transactionFields = { productId, appAccountToken: accountToken, expiresDate: expiresAt };
    response.json({ receipt: await appStore.createReceipt(transactionFields) });
  });

  router.post('/logins', async (request, response) => {
    const { plan = 'free', usedToday = 0 } = request.body ?? {};
    const email = `user-${randomUUID().slice(0, 8)}@kenlet.test`;
    response.json(await seedLogin({ email, password: randomUUID(), plan, usedToday }));
  });

  router.post('/jobs/processDeletionRequests', async (request, response) => {
    await completeDeletionRequests(services, request.body?.uid);
    response.json({});
  });

  return router;
}

/**
 * Starts the fake mail server and store. The Functions emulator needs `functionsEnvironment` to
 * trust them, and `seed` needs the emulators to be running.
 */
export async function startAccountServers({ ports, dataDirectory }) {
  const signingChain = await loadSigningChain(dataDirectory);
  const mailServer = await startMailServer({ port: ports.smtp });
  const functionsEnvironment = {
    KENLET_SMTP_CERTIFICATE: mailServer.certificatePem,
    KENLET_APP_STORE_SETTINGS: JSON.stringify(getVerifierSettings(signingChain)),
  };

  const services = {
    ...createDevCoreServices(),
    ...createDevAccountServices(functionsEnvironment),
  };
  const appStore = createFakeAppStore({ signingChain, clock: services.clock });
  const seedLogin = createLoginSeeder({ services, appStore });

  return {
    functionsEnvironment,
    router: createRouter({ services, mailServer, appStore, seedLogin }),
    seed: () => Promise.all(testLogins.map(seedLogin)),
    stop: mailServer.stop,
  };
}
