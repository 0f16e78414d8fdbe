import { KeyObject, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const TEN_YEARS_MS = 10 * 365 * 24 * 60 * 60 * 1000;

/**
 * Generates a key pair and its certificate, self-signed unless `issuer` (an earlier result) is given.
 * Returns `{ subject, certificatePem, privateKeyPem, privateKey }`.
 */
export async function createCertificate({
  commonName,
  issuer,
  isAuthority = false,
  extensions = [],
  expiresAt = Date.now() + TEN_YEARS_MS,
}) {
  const subject = `CN=${commonName}`;
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    notBefore: new Date('2020-01-01T00:00:00Z'),
    notAfter: new Date(expiresAt),
    extensions: [new BasicConstraintsExtension(isAuthority, undefined, true), ...extensions],
  });

  return {
    subject,
    certificatePem: certificate.toString('pem'),
    privateKeyPem: KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }),
    privateKey,
  };
}
