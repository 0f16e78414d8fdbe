import { assertPortsAvailable } from './assertPortsAvailable.js';
import { createFixtureRouter } from './createFixtureRouter.js';
import { getEmulatorEnvironment } from './getEmulatorEnvironment.js';
import { createFakeModel } from './model/createFakeModel.js';
import { getPorts, LOOPBACK_HOST } from './ports.js';
import { restoreSessions } from './restoreSessions.js';
import { startAccountServers } from './startAccountServers.js';
import { startDevServer } from './startDevServer.js';
import { startEmulators } from './startEmulators.js';

/**
 * Starts the emulators and the fake model, mail and store servers, and points this process's
 * firebase-admin at them. Without `dataDirectory` nothing persists. `host` is loopback or 0.0.0.0.
 */
export async function startBackend({
  host = LOOPBACK_HOST,
  dataDirectory,
  functionsSource = 'dev/functions',
} = {}) {
  const ports = getPorts();
  const { preview, phone, printer, ...backendPorts } = ports;
  await assertPortsAvailable(host, backendPorts);
  Object.assign(process.env, getEmulatorEnvironment(ports));

  const servers = [];
  async function stop() {
    await Promise.all(servers.splice(0).map((server) => server.stop()));
  }

  try {
    const accountServers = await startAccountServers({ ports, dataDirectory });
    const fakeModel = createFakeModel();
    servers.push(accountServers, fakeModel);

    const routers = [fakeModel.router, createFixtureRouter(), accountServers.router];
    servers.push(await startDevServer({ host, port: ports.devServer, routers }));

    const environment = accountServers.functionsEnvironment;
    servers.push(
      await startEmulators({ host, ports, dataDirectory, functionsSource, environment }),
    );
    if (dataDirectory) {
      await restoreSessions({ ports, dataDirectory });
    }
    await accountServers.seed();
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
