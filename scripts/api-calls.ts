import * as z from 'zod';
import * as account from '@/schemas/account';
import { entitlementReplySchema } from '@/schemas/entitlement';
import { featuresSchema } from '@/schemas/features';
import { packListingSchema, packManifestSchema } from '@/schemas/packs';
import * as purchases from '@/schemas/purchases';
import { recognitionSchema } from '@/schemas/recognition';
import * as translation from '@/schemas/translation';
import * as tutor from '@/schemas/tutor';
import { operationIdSchema, usageReportSchema, usageSchema } from '@/schemas/usage';

/** A JSON shape, or the media type of a body that is not JSON. */
export type Body = z.ZodType | string;

export interface ApiCall {
  summary: string;
  token?: 'required' | 'optional';
  query?: z.ZodObject;
  body?: Body;
  reply: Body;
  status?: 202;
  /** With `Accept: application/x-ndjson`, the shape of the streamed parts. */
  part?: z.ZodType;
}

const token = 'required';
const { identitySchema: identity, providerTokenSchema } = account;

/** Every route of the backend. A test holds this list against the routes that are mounted. */
export const API_CALLS: Record<string, ApiCall> = {
  'GET /health': {
    summary: 'Whether requests are served',
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /languages': {
    summary: 'The languages that the engines translate',
    reply: z.array(translation.languageSchema),
  },
  'GET /features': { summary: 'What this backend can do', reply: featuresSchema },
  'POST /detect': {
    summary: "Detect a text's language; not counted",
    token,
    body: translation.detectRequestSchema,
    reply: translation.detectionSchema,
  },
  'POST /translate': {
    summary: 'Translate a text',
    token,
    body: translation.translateRequestSchema,
    reply: translation.translateReplySchema,
    part: translation.translatePartSchema,
  },
  'POST /translate/blocks': {
    summary: "Translate a photo's blocks; one that fails is left out",
    token,
    body: translation.blocksRequestSchema,
    reply: translation.blocksReplySchema,
    part: translation.translatedBlockSchema,
  },
  'POST /recognize': {
    summary: 'Read the lines of text in a photo',
    token,
    query: z
      .object({ lang: translation.languageTagSchema, operationId: operationIdSchema })
      .partial(),
    body: 'image/*',
    reply: recognitionSchema,
    part: recognitionSchema,
  },
  'POST /tutor': {
    summary: "Pro: the tutor's corrections and reply",
    token,
    body: tutor.tutorRequestSchema,
    reply: tutor.tutorReplySchema,
    part: tutor.tutorPartSchema,
  },
  'POST /tutor/prepare': {
    summary: "Pro: start loading the tutor's engines for a language",
    token,
    body: tutor.prepareTutorSchema,
    reply: z.object({}),
    status: 202,
  },
  'GET /packs': { summary: 'List the offline packs', reply: z.array(packListingSchema) },
  'GET /packs/{lang}': {
    summary: 'Download a pack; takes Range',
    reply: 'application/octet-stream',
  },
  'GET /packs/{lang}/manifest': {
    summary: "A pack's files and checksums",
    reply: packManifestSchema,
  },
  'POST /auth/anonymous': { summary: 'An identity for a new install', reply: identity },
  'POST /auth/signup': {
    summary: "Make an account, which takes over the token's count and purchases",
    token: 'optional',
    body: z.union([account.signUpSchema, providerTokenSchema]),
    reply: identity,
  },
  'POST /auth/signin': {
    summary: "Sign in, taking over the token's count and purchases",
    token: 'optional',
    body: z.union([account.signInSchema, providerTokenSchema]),
    reply: identity,
  },
  'POST /auth/signout': {
    summary: "End this session; the new identity keeps the day's count",
    token,
    reply: identity,
  },
  'GET /auth/me': { summary: 'Who this token is', token, reply: account.accountSchema },
  'DELETE /account': {
    summary: "Delete the account; the new identity keeps the day's count",
    token,
    reply: identity,
  },
  'GET /account/delete': { summary: 'The page for deleting an account', reply: 'text/html' },
  'POST /account/delete': {
    summary: "That page's form: email and password",
    body: 'application/x-www-form-urlencoded',
    reply: 'text/html',
  },
  'GET /entitlement': {
    summary: "The subscription and the day's count",
    token,
    reply: entitlementReplySchema,
  },
  'POST /usage': {
    summary: 'Report translations made offline',
    token,
    body: usageReportSchema,
    reply: usageSchema,
  },
  'POST /purchases': {
    summary: 'Verify or restore a purchase',
    token,
    body: purchases.purchaseRequestSchema,
    reply: entitlementReplySchema,
  },
  'POST /purchases/app-store/notifications': {
    summary: 'Receive App Store Server Notifications, version 2',
    body: purchases.storeNotificationSchema,
    reply: z.object({}),
  },
  'GET /sandbox/store': {
    summary: "With --sandbox: plans and a store account's state",
    token,
    query: purchases.sandboxQuerySchema,
    reply: purchases.sandboxStoreSchema,
  },
  'POST /sandbox/purchase': {
    summary: 'With --sandbox: pay for a plan, or change it',
    token,
    body: purchases.sandboxPurchaseSchema,
    reply: purchases.sandboxPurchaseReplySchema,
  },
  'POST /sandbox/events': {
    summary: "With --sandbox: drive a subscription's life",
    token,
    body: purchases.sandboxEventSchema,
    reply: purchases.sandboxStoreSchema,
  },
};
