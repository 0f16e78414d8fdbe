import { createMailer } from '../../functions/auth/createMailer.js';
import { createAppStoreVerifier } from '../../functions/purchases/createAppStoreVerifier.js';
import { createGooglePlayVerifier } from '../../functions/purchases/createGooglePlayVerifier.js';
import { getPorts, LOOPBACK_HOST } from '../backend/ports.js';

/** The production mailer and verifiers, trusting the certificates that startAccountServers made. */
export function createDevAccountServices(environment = process.env) {
  return {
    mailer: createMailer(() => ({
      host: LOOPBACK_HOST,
      port: getPorts().smtp,
      from: 'Kenlet <no-reply@kenlet.test>',
      trustedCertificatePem: environment.KENLET_SMTP_CERTIFICATE,
    })),
    // Every flow asks for its codes from the loopback address.
    getMaxEmailCodesPerIpPerHour: () => Infinity,
    receiptVerifiers: {
      appStore: createAppStoreVerifier(() => JSON.parse(environment.KENLET_APP_STORE_SETTINGS)),
      // The fake store issues only App Store receipts, so Google Play stays unconfigured.
      googlePlay: createGooglePlayVerifier({ getPackageName: () => '' }),
    },
    // The fake media storage is on the device, where the app removes its files.
    mediaStorage: { removeByPrefix: async () => {} },
  };
}
