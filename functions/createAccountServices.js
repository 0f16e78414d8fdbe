import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';
import { createMailer } from './auth/createMailer.js';
import { createAppStoreVerifier } from './purchases/createAppStoreVerifier.js';
import { createGooglePlayVerifier } from './purchases/createGooglePlayVerifier.js';

/** The release services of sign-in, purchases and deletion. docs/deployment.md lists the settings. */
export function createAccountServices() {
  const smtpHost = defineString('SMTP_HOST');
  const smtpPort = defineInt('SMTP_PORT', { default: 587 });
  const smtpUser = defineString('SMTP_USER');
  const smtpPassword = defineSecret('SMTP_PASSWORD');
  const mailFrom = defineString('MAIL_FROM');
  const maxCodesPerIp = defineInt('MAX_EMAIL_CODES_PER_IP_PER_HOUR', { default: 100 });
  const bundleId = defineString('APP_STORE_BUNDLE_ID', { default: '' });
  const rootCertificate = defineString('APP_STORE_ROOT_CERTIFICATE', { default: '' });
  const environments = defineString('APP_STORE_ENVIRONMENTS', { default: 'Production' });
  const packageName = defineString('GOOGLE_PLAY_PACKAGE_NAME', { default: '' });
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });

  return {
    secrets: [smtpPassword],
    mailer: createMailer(() => ({
      host: smtpHost.value(),
      port: smtpPort.value(),
      user: smtpUser.value(),
      password: smtpPassword.value(),
      from: mailFrom.value(),
    })),
    getMaxEmailCodesPerIpPerHour: () => maxCodesPerIp.value(),
    receiptVerifiers: {
      appStore: createAppStoreVerifier(() => ({
        bundleId: bundleId.value(),
        rootCertificateBase64: rootCertificate.value(),
        environments: environments
          .value()
          .trim()
          .split(/\s*,\s*/),
      })),
      googlePlay: createGooglePlayVerifier({
        baseUrl: 'https://androidpublisher.googleapis.com',
        getPackageName: () => packageName.value(),
        getAccessToken: () => googleAuth.getAccessToken(),
      }),
    },
    mediaStorage: null,
  };
}
