import { Hono, type Context } from 'hono';
import { html } from 'hono/html';
import { Failure } from '@/backend/failure';
import { parseInput } from '@/backend/middleware/input';
import type { Services } from '@/backend/services';
import { signInSchema } from '@/schemas/account';
import { ERROR_STATUS } from '@/schemas/errors';

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

const page = (title: string, content: unknown) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title} – Translator AI Tutor</title>
        <style>
          body {
            font:
              1rem/1.5 system-ui,
              sans-serif;
            max-width: 28rem;
            margin: 2rem auto;
            padding: 0 1rem;
          }
          h1 {
            line-height: 1.2;
          }
          label {
            font-weight: 600;
          }
          input,
          button {
            box-sizing: border-box;
            width: 100%;
            margin: 0.25rem 0 1rem;
            padding: 0.75rem;
            border: 1px solid gray;
            border-radius: 0.75rem;
            font: inherit;
          }
          button {
            border: 0;
            background: #b91c1c;
            color: white;
            font-weight: 600;
          }
          [role='alert'] {
            color: light-dark(#b91c1c, #fca5a5);
            font-weight: 600;
          }
        </style>
      </head>
      <body>
        <main>
          <p>Translator AI Tutor</p>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;

const subscriptionNotice = html`<p>
  Deleting an account does not cancel a subscription. Cancel it in the store where you bought it.
</p>`;

const form = (email = '', problem?: string) =>
  page(
    'Delete your account',
    html`<p>
        This removes your email address, password and daily counts from the server. It cannot be
        undone. Your translations are only on your phone.
      </p>
      ${subscriptionNotice}
      <form method="post">
        ${problem && html`<p role="alert">${problem}</p>`}
        <label>
          Email
          <input name="email" type="email" autocomplete="email" value="${email}" required />
        </label>
        <label>
          Password
          <input name="password" type="password" autocomplete="current-password" required />
        </label>
        <button>Delete my account</button>
      </form>
      <p>If you signed in with Apple or Google, delete your account in the app's settings.</p>`,
  );

/** Deletes an account without the app, as the stores require. */
export function accountPage({ accounts: { auth, identities, limits } }: Services) {
  async function deleteAccount(c: Context, fields: Record<string, string>) {
    await limits.signIn(c);
    const credentials = parseInput(signInSchema, fields);
    const { userId } = await limits.password(credentials.email, () => auth.signIn(credentials));
    await identities.delete(userId);
  }

  return new Hono()
    .use('/account/delete', (c, next) => {
      c.header('Content-Security-Policy', POLICY);
      c.header('Cache-Control', 'no-store');
      return next();
    })
    .get('/account/delete', (c) => c.html(form()))
    .post('/account/delete', async (c) => {
      const fields = Object.fromEntries(new URLSearchParams(await c.req.text()));
      try {
        await deleteAccount(c, fields);
        return await c.html(page('Your account was deleted', subscriptionNotice));
      } catch (error) {
        if (!(error instanceof Failure)) throw error;
        return c.html(form(fields.email, error.message), ERROR_STATUS[error.code]);
      }
    });
}
