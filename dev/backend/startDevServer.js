import { once } from 'node:events';
import cors from 'cors';
import express from 'express';

/** The largest request that a callable accepts, and so the largest that reaches the model. */
const MAX_BODY_SIZE = '32mb';

/** Serves the given express routers, with JSON bodies and CORS for the preview. */
export async function startDevServer({ host, port, routers }) {
  const app = express().use(cors(), express.json({ limit: MAX_BODY_SIZE }), ...routers);
  const server = app.listen(port, host);
  await once(server, 'listening');

  return {
    port: server.address().port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
