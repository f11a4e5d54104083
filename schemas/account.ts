import * as z from 'zod';

export const identitySchema = z.object({ userId: z.string(), sessionToken: z.string() });
export type Identity = z.infer<typeof identitySchema>;

export const MIN_PASSWORD_CHARS = 8;
export const MAX_PASSWORD_CHARS = 128;

/** Phone keyboards add a capital and a trailing space. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address such as name@example.com'));

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_CHARS, `Use at most ${MAX_PASSWORD_CHARS} characters`);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(MIN_PASSWORD_CHARS, `Use at least ${MIN_PASSWORD_CHARS} characters`),
});

export const providerSchema = z.enum(['apple', 'google']);

export const providerTokenSchema = z.object({
  provider: providerSchema,
  idToken: z.string().min(1).max(10_000),
  nonce: z.string().max(256).optional(),
});
export type ProviderToken = z.infer<typeof providerTokenSchema>;

export const accountSchema = z.object({
  userId: z.string(),
  /** Null for an anonymous identity. */
  email: z.string().nullable(),
  /** Providers whose tokens this backend accepts. */
  providers: z.array(providerSchema),
});
export type Account = z.infer<typeof accountSchema>;
