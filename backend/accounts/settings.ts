import * as z from 'zod';

const perHour = (fallback: number) => z.coerce.number().int().min(1).default(fallback);

export const accountSettings = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected postgres://user:password@host/database')
    .optional()
    .describe('PostgreSQL to use in place of the embedded database'),
  AUTH_SECRET: z
    .string()
    .min(32)
    .optional()
    .describe('Replaces the secret that is generated and kept in the database'),
  TRUSTED_PROXIES: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('Number of your own proxies that add to X-Forwarded-For'),
  INSTALLS_PER_HOUR: perHour(1_000).describe('New identities from one address'),
  SIGN_INS_PER_HOUR: perHour(600).describe('Sign-ins and sign-ups from one address'),
  WRONG_PASSWORDS_PER_HOUR: perHour(20).describe('Wrong passwords for one email address'),
  PACK_MB_PER_HOUR: perHour(20_000).describe('Megabytes of offline packs sent to one address'),
  APP_ID: z.string().default('com.translatoraitutor.app').describe("The app's bundle id"),
  APP_STORE_ROOT_CERTIFICATE: z
    .string()
    .optional()
    .describe('File with Apple Root CA - G3; accepts App Store purchases'),
  APP_STORE_WEEKLY_PRODUCT: z.string().default('pro.weekly').describe('Id of the weekly plan'),
  APP_STORE_ANNUAL_PRODUCT: z.string().default('pro.annual').describe('Id of the annual plan'),
  APPLE_CLIENT_ID: z.string().optional().describe('Bundle id; accepts Sign in with Apple tokens'),
  GOOGLE_CLIENT_ID: z.string().optional().describe('OAuth client id; accepts Google ID tokens'),
};
