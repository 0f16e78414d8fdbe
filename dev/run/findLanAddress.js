import { networkInterfaces } from 'node:os';

/** Returns KENLET_LAN_ADDRESS if it is set, otherwise this computer's first external IPv4 address. */
export function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress =
    process.env.KENLET_LAN_ADDRESS ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!lanAddress) {
    throw new Error(
      '--lan needs a network: join the Wi-Fi of the phone, or set KENLET_LAN_ADDRESS.',
    );
  }
  return lanAddress;
}
