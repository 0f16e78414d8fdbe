import { startMailServer } from '../../../dev/backend/startMailServer.js';
import { createMailer } from '../../../functions/auth/createMailer.js';

const MESSAGE = { to: 'ana@kenlet.test', subject: 'Tu código', text: 'Código: 123456\n' };

let mailServer;

afterEach(() => mailServer.stop());

function sendMessage(settingOverrides) {
  const mailer = createMailer(() => ({
    host: mailServer.host,
    port: mailServer.port,
    from: 'Kenlet <no-reply@kenlet.test>',
    trustedCertificatePem: mailServer.certificatePem,
    ...settingOverrides,
  }));
  return mailer.sendMail(MESSAGE);
}

test('delivers a UTF-8 message over STARTTLS', async () => {
  mailServer = await startMailServer({ port: 0 });

  await sendMessage();

  expect(mailServer.listMessages(MESSAGE.to)).toEqual([{ ...MESSAGE, code: '123456' }]);
});

test('sends nothing to a server without STARTTLS', async () => {
  mailServer = await startMailServer({ port: 0, isTlsEnabled: false });

  await expect(sendMessage()).rejects.toMatchObject({ code: 'ETLS' });

  expect(mailServer.listMessages()).toEqual([]);
});

test('sends nothing to a server whose certificate is not trusted', async () => {
  mailServer = await startMailServer({ port: 0 });

  await expect(sendMessage({ trustedCertificatePem: undefined })).rejects.toThrow(/certificate/);

  expect(mailServer.listMessages()).toEqual([]);
});

test('rejects when host is not configured', async () => {
  mailServer = await startMailServer({ port: 0 });

  await expect(sendMessage({ host: '' })).rejects.toThrow('SMTP host is not configured');
});
