import { Router } from 'express';
import { LOOPBACK_HOST } from '../../../dev/backend/ports.js';
import { startDevServer } from '../../../dev/backend/startDevServer.js';
import { createModelClient } from '../../../functions/model/createModelClient.js';

/** Serves the express `handler` on loopback, and returns the production client that calls it. */
export async function startScriptedModelServer(handler, { basePath = '/v1', ...settings } = {}) {
  const router = Router().post('/v1/chat/completions', handler);
  const { port, stop } = await startDevServer({ host: LOOPBACK_HOST, port: 0, routers: [router] });
  const baseUrl = `http://${LOOPBACK_HOST}:${port}${basePath}`;
  const modelClient = createModelClient(() => ({
    baseUrl,
    modelName: 'vision',
    allowsHttp: true,
    ...settings,
  }));
  return { modelClient, stop };
}
