import { createHmac } from 'node:crypto';

/** A plain hash of an IP address or a six-digit code could be reversed by trying every value. */
export function computeKeyedHash(services, text) {
  return createHmac('sha256', services.getHashKey()).update(text).digest('hex');
}
