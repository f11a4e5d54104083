import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import * as z from 'zod';
import { Failure } from '@/backend/failure';

// Apple's root also signs developers' own certificates. These marks are on the App Store's alone.
export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const DEVELOPER_RELATIONS_OID = '1.2.840.113635.100.6.2.1';
const CLOCK_SKEW_MS = 60_000;

const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });
const datedSchema = z.object({ signedDate: z.number() });

const hasMark = (certificate: X509Certificate, oid: string) =>
  new x509.X509Certificate(new Uint8Array(certificate.raw)).getExtension(oid) !== null;

const issued = (issuer: X509Certificate, subject: X509Certificate) =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const validAt = (time: number) => (certificate: X509Certificate) =>
  Date.parse(certificate.validFrom) <= time + CLOCK_SKEW_MS &&
  Date.parse(certificate.validTo) >= time - CLOCK_SKEW_MS;

const certificateOf = (base64: string) => new X509Certificate(Buffer.from(base64, 'base64'));

async function verify(jws: string, root: X509Certificate): Promise<unknown> {
  // The third certificate is the sender's idea of the root; only the configured one is used.
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const [leaf, intermediate] = [certificateOf(x5c[0]), certificateOf(x5c[1])];
  const payload = decodeJwt(jws);
  // A year's subscription can outlast the certificate that signed it.
  const { signedDate } = datedSchema.parse(payload);
  const trusted =
    issued(root, intermediate) &&
    issued(intermediate, leaf) &&
    hasMark(intermediate, DEVELOPER_RELATIONS_OID) &&
    hasMark(leaf, RECEIPT_SIGNER_OID) &&
    [root, intermediate, leaf].every(validAt(signedDate));
  if (!trusted) throw new Error('Untrusted chain');
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return payload;
}

/** The payload of a JWS that the App Store signed. Anything else is `invalid_receipt`. */
export async function readSigned<Shape extends z.ZodType>(
  jws: string,
  root: X509Certificate,
  schema: Shape,
) {
  const payload = await verify(jws, root).catch(() => {
    throw new Failure('invalid_receipt', 'This receipt was not signed by the App Store.');
  });
  const parsed = schema.safeParse(payload);
  if (parsed.success) return parsed.data;
  throw new Failure('invalid_receipt', 'This is not a receipt for an App Store subscription.');
}
