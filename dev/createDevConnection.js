import { getPorts, LOOPBACK_HOST } from './backend/ports.js';
import { createDevServerClient } from './controlPanel/createDevServerClient.js';

/**
 * Finds the dev backend from `entryUrl`, the address that serves the entry `entryName` ('preview'
 * or 'phone'): it runs on the same host, and all ports are shifted by the same offset.
 */
export function createDevConnection(entryName, entryUrl) {
  const { hostname, port } = new URL(entryUrl);
  // The servers listen on IPv4 only, and "localhost" can resolve to IPv6.
  const host = hostname === 'localhost' ? LOOPBACK_HOST : hostname;
  const ports = getPorts(Number(port) - getPorts(0)[entryName]);

  return {
    emulator: {
      host,
      authPort: ports.auth,
      firestorePort: ports.firestore,
      functionsPort: ports.functions,
    },
    devServer: createDevServerClient(`http://${host}:${ports.devServer}`),
    printServerUrl: `http://${host}:${ports.printer}`,
  };
}
