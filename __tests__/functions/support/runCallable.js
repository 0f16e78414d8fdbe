import { randomUUID } from 'node:crypto';

/** Runs a callable in this process, so that a test can inject services. `user` may be null. */
export function runCallable(callable, user, data, { ipAddress = randomUUID() } = {}) {
  return callable.run({
    auth: user ? { uid: user.uid, rawToken: user.idToken } : undefined,
    data,
    rawRequest: { headers: { 'x-forwarded-for': ipAddress } },
  });
}
