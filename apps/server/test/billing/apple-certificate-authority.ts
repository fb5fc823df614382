import 'reflect-metadata';
import { subtle, type webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);
// Apple's verifier requires these marker extensions.
const INTERMEDIATE_MARKER = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_MARKER = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);
const CA_CONSTRAINT = new BasicConstraintsExtension(true);

interface Certificate {
  subject: string;
  privateKey: webcrypto.CryptoKey;
  base64: string;
}

/** Creates a certificate chain of the same form as the one that signs App Store data. */
export async function createCertificateAuthority() {
  const root = await createCertificate('CN=Test Root', [CA_CONSTRAINT]);
  const intermediate = await createCertificate(
    'CN=Test CA',
    [CA_CONSTRAINT, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = await createCertificate('CN=Test Signer', [LEAF_MARKER], intermediate);
  const header = { alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] };
  return {
    rootCertificate: root.base64,
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload).setProtectedHeader(header).sign(leaf.privateKey),
  };
}

async function createCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Certificate,
): Promise<Certificate> {
  const { publicKey, privateKey } = await subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01T00:00:00Z'),
    notAfter: new Date('2049-01-01T00:00:00Z'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { subject, privateKey, base64: certificate.toString('base64') };
}
