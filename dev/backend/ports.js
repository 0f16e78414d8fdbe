export const PROJECT_ID = 'demo-kenlet';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  devServer: 8090,
  printer: 8091,
  smtp: 2525,
  preview: 8081,
  phone: 8082,
  // Used by the Firebase CLI alone.
  hub: 4400,
  logging: 4401,
  firestoreWebSocket: 4402,
  eventarc: 4403,
  tasks: 4404,
};

/** Returns every port, shifted by `offset` so that several backends can share one machine. */
export function getPorts(offset = Number(process.env.KENLET_PORT_OFFSET ?? 0)) {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  );
}
