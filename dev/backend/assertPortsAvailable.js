import { once } from 'node:events';
import { createServer } from 'node:net';

/** Rejects with a one-line message for the first busy port of `portsByName`. */
export async function assertPortsAvailable(host, portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (error) {
      throw new Error(
        `Port ${port} (${name}) is unavailable: ${error.code}. Free it or set KENLET_PORT_OFFSET.`,
        { cause: error },
      );
    }
    await once(server.close(), 'close');
  }
}
