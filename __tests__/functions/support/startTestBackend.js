import { getEmulatorEnvironment } from '../../../dev/backend/getEmulatorEnvironment.js';
import { getPorts } from '../../../dev/backend/ports.js';
import { startBackend } from '../../../dev/backend/startBackend.js';

/** With KENLET_REUSE_BACKEND set, the tests use the backend that already runs on these ports. */
export default async function startTestBackend() {
  if (process.env.KENLET_REUSE_BACKEND) {
    Object.assign(process.env, getEmulatorEnvironment(getPorts()));
    return;
  }
  // Tests always run against the fake model.
  delete process.env.MODEL_BASE_URL;
  const backend = await startBackend();
  globalThis.testBackend = backend;
  process.once('SIGINT', () => backend.stop().then(() => process.exit(130)));
}
