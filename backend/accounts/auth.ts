import { randomUUID } from 'node:crypto';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { APIError } from 'better-auth/api';
import { betterAuth } from 'better-auth/minimal';
import { anonymous } from 'better-auth/plugins/anonymous';
import type { Config } from '@/backend/config';
import { Failure } from '@/backend/failure';
import type { Database } from '@/backend/store';
import { accounts, sessions, users, verifications } from '@/backend/store/auth-tables';
import {
  MAX_PASSWORD_CHARS,
  MIN_PASSWORD_CHARS,
  providerSchema,
  type Credentials,
  type ProviderToken,
} from '@/schemas/account';

/** A session that better-auth has opened. It is no bearer token until `Identities` adopts it. */
export interface Proof {
  token: string;
  userId: string;
}

const wrongPassword = () => new Failure('unauthorized', 'The email or password is wrong.');
const emailTaken = () =>
  new Failure('bad_request', 'This email already has an account. Sign in with its password.');
const badToken = () => new Failure('unauthorized', 'The provider did not confirm this sign-in.');

const REFUSALS: Record<string, () => Failure> = {
  INVALID_EMAIL_OR_PASSWORD: wrongPassword,
  USER_ALREADY_EXISTS_USE_ANOTHER_EMAIL: emailTaken,
  OAUTH_LINK_ERROR: emailTaken,
  INVALID_TOKEN: badToken,
  FAILED_TO_GET_USER_INFO: badToken,
  USER_EMAIL_NOT_FOUND: badToken,
};

async function proofOf(
  attempt: Promise<{ token?: string | null; user?: { id: string } } | object>,
) {
  const reply = await attempt.catch((error: unknown) => {
    if (!(error instanceof APIError)) throw error;
    throw REFUSALS[error.body?.code ?? '']?.() ?? new Failure('busy', 'Sign-in failed. Try again.');
  });
  if (!('token' in reply) || !reply.token || !reply.user) throw badToken();
  return { token: reply.token, userId: reply.user.id };
}

export type Auth = ReturnType<typeof createAuth>;

export function createAuth(db: Database, config: Config, secret: string) {
  const clientIds = { apple: config.APPLE_CLIENT_ID, google: config.GOOGLE_CLIENT_ID };
  const providers = providerSchema.options.filter((provider) => clientIds[provider]);
  const forgetToken = { before: () => Promise.resolve({ data: { idToken: null } }) };
  const { api } = betterAuth({
    secret,
    // better-auth's own routes are not mounted, so this address is never used.
    baseURL: 'http://localhost',
    database: drizzleAdapter(db, {
      provider: 'pg',
      transaction: true,
      schema: { user: users, session: sessions, account: accounts, verification: verifications },
    }),
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_CHARS,
      maxPasswordLength: MAX_PASSWORD_CHARS,
    },
    socialProviders: Object.fromEntries(
      providers.map((name) => [name, { clientId: clientIds[name], clientSecret: '' }]),
    ),
    // Email addresses are not verified, so a provider's token must never open a password account.
    account: { accountLinking: { enabled: false } },
    databaseHooks: {
      account: { create: forgetToken, update: forgetToken },
      user: { create: { before: () => Promise.resolve({ data: { name: '', image: null } }) } },
    },
    plugins: [anonymous()],
    advanced: { database: { generateId: () => randomUUID() } },
    logger: { disabled: true },
    telemetry: { enabled: false },
  });

  return {
    providers,
    anonymous: (): Promise<Proof> => proofOf(api.signInAnonymous()),
    signUp: (body: Credentials) => proofOf(api.signUpEmail({ body: { ...body, name: '' } })),
    signIn: (body: Credentials) => proofOf(api.signInEmail({ body })),
    async withProvider({ provider, idToken, nonce }: ProviderToken) {
      if (!providers.includes(provider)) {
        throw new Failure('bad_request', `This server does not accept sign-in with ${provider}.`);
      }
      return proofOf(api.signInSocial({ body: { provider, idToken: { token: idToken, nonce } } }));
    },
  };
}
