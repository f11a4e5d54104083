import { defineStrings } from '@/lib/i18n';

export const { t, useT } = defineStrings('account', {
  account: 'Account',
  signIn: 'Sign in',
  signUp: 'Create account',
  why: 'An account is optional. It brings your Pro subscription to your other devices.',
  whyShort: 'Use Pro on your other devices',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least {{min}} characters. Keep it safe: it cannot be reset.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  toSignUp: 'New here? Create an account',
  toSignIn: 'I already have an account',
  appleFailed: 'Sign in with Apple did not work. Try again, or use your email.',
  signedIn: 'Signed in',
  sessionEnded: 'You have been signed out',
  signOut: 'Sign out',
  signOutBody:
    'Your history and phrasebook stay on this device, and so does Pro if it was bought with this device’s store account.',
  signedOut: 'Signed out',
  delete: 'Delete account',
  deleteBody:
    'Your email, password and records are removed from the server for good. History and phrasebook stay on this device.',
  deleteKeepsBilling: 'This does not cancel your subscription: do that first, under Subscription.',
  deleted: 'Your account is deleted',
});
