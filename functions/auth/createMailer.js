import nodemailer from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

/**
 * Sends mail by SMTP, and rejects when the server offers no TLS or its certificate is not trusted.
 * `getSettings` returns `{ host, port, user, password, from, trustedCertificatePem }`. It is
 * called for each message, because secrets are not readable while the functions are being loaded.
 */
export function createMailer(getSettings) {
  async function sendMail({ to, subject, text }) {
    const { host, port, user, password, from, trustedCertificatePem } = getSettings();
    // nodemailer falls back to localhost when it is given no host.
    if (!host) {
      throw new Error('SMTP host is not configured');
    }

    const transport = nodemailer.createTransport({
      host,
      port,
      secure: port === IMPLICIT_TLS_PORT,
      requireTLS: true,
      tls: { ca: trustedCertificatePem },
      auth: user ? { user, pass: password } : undefined,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({ from, to, subject, text });
  }

  return { sendMail };
}
