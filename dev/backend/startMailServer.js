import { once } from 'node:events';
import { SubjectAlternativeNameExtension } from '@peculiar/x509';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { EMAIL_CODE_DIGIT_COUNT } from '../../functions/shared/limits.js';
import { createCertificate } from './createCertificate.js';
import { LOOPBACK_HOST } from './ports.js';

const CODE_PATTERN = new RegExp(`\\b\\d{${EMAIL_CODE_DIGIT_COUNT}}\\b`);

/**
 * Starts a loopback SMTP server that keeps its messages in memory. Its STARTTLS key is generated
 * here, so a client must trust the returned `certificatePem`. `port` 0 picks a free port.
 */
export async function startMailServer({ port, isTlsEnabled = true }) {
  const messages = [];
  const { certificatePem, privateKeyPem } = await createCertificate({
    commonName: 'Kenlet dev mail',
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: LOOPBACK_HOST }])],
  });

  async function storeMessage(stream, envelope) {
    const { subject, text } = await PostalMime.parse(Buffer.concat(await stream.toArray()));
    const code = text.match(CODE_PATTERN)?.[0] ?? null;
    messages.unshift({ to: envelope.rcptTo[0].address, subject, text, code });
  }

  const smtpServer = new SMTPServer({
    key: privateKeyPem,
    cert: certificatePem,
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: isTlsEnabled ? [] : ['STARTTLS'],
    closeTimeout: 1,
    onData(stream, session, callback) {
      storeMessage(stream, session.envelope).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Dev SMTP server error: ${error.message}`));
  await once(smtpServer.listen(port, LOOPBACK_HOST), 'listening');

  return {
    host: LOOPBACK_HOST,
    port: smtpServer.server.address().port,
    certificatePem,
    /** Newest first; every message when `recipient` is omitted. */
    listMessages(recipient) {
      const address = recipient?.trim().toLowerCase();
      return messages.filter((message) => !address || message.to === address);
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
