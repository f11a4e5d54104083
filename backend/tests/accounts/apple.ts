import 'reflect-metadata';
import { randomInt, X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';
import { DAY_MS } from '@/core/usage';

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
export const inDays = (days) => Date.now() + days * DAY_MS;

async function certify(name, issuer, { ca = true, oid = '', notAfter = inDays(900) }) {
  const keys = await crypto.subtle.generateKey(ECDSA, false, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(inDays(-900)),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ECDSA,
    extensions: [
      new x509.BasicConstraintsExtension(ca),
      ...(oid ? [new x509.Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { keys, certificate };
}

export const makeRoot = () => certify('Test Root', null, {});

/** Signs as the App Store does, under `root`. `flaws` spoil a certificate of the chain. */
export async function makeSigner(root, flaws = {}) {
  const intermediate = await certify('Test Relations', root, {
    oid: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  });
  const leaf = await certify('Test Receipts', intermediate, {
    ca: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...flaws.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return (payload) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);
}

/** A signer, and the settings that make a backend trust it. The root is in DER, as Apple's is. */
export async function makeAppStore() {
  const root = await makeRoot();
  const folder = mkdtempSync(path.join(tmpdir(), 'translator-root-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'root.cer');
  writeFileSync(file, new X509Certificate(root.certificate.toString('pem')).raw);
  return { root, sign: await makeSigner(root), env: { APP_STORE_ROOT_CERTIFICATE: file } };
}

const newId = () => String(2e15 + randomInt(2 ** 47));

/** A week that began `startDay` days from now, in the subscription of `earlier` or a new one. */
export function weekFrom(startDay, earlier?, fields = {}) {
  const transactionId = newId();
  return {
    transactionId,
    originalTransactionId: earlier?.originalTransactionId ?? transactionId,
    appAccountToken: earlier?.appAccountToken,
    bundleId: 'com.translatoraitutor.app',
    productId: 'pro.weekly',
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    environment: 'Production',
    purchaseDate: inDays(startDay),
    signedDate: inDays(startDay),
    expiresDate: inDays(startDay + 7),
    ...fields,
  };
}

export const renewalOf = ({ originalTransactionId, environment, signedDate }, fields = {}) => ({
  ...{ originalTransactionId, environment, signedDate, autoRenewStatus: 1 },
  ...fields,
});

export async function notificationOf(sign, notificationType, transaction, renewalFields = {}) {
  const { bundleId, environment, signedDate } = transaction;
  const data = {
    ...{ bundleId, environment, appAppleId: 1234567890 },
    signedTransactionInfo: await sign(transaction),
    signedRenewalInfo: await sign(renewalOf(transaction, renewalFields)),
  };
  const notificationUUID = crypto.randomUUID();
  const payload = { notificationType, notificationUUID, version: '2.0', signedDate, data };
  return { signedPayload: await sign(payload) };
}
