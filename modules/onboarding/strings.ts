import { defineStrings } from '@/lib/i18n';

export const { useT } = defineStrings('onboarding', {
  next: 'Next',
  skip: 'Skip',
  notNow: 'Continue without an account',
  step: 'Step {{step}} of {{steps}}',
  cameraTitle: 'Read any menu',
  cameraBody:
    'Point your camera at a menu or a sign and read it in your own language, with every price in its place.',
  talkTitle: 'Type it or say it',
  talkBody:
    'Translate as you write or speak, and save the phrases you need so they are there without a connection.',
  tutorTitle: 'Practise before you go',
  tutorBody:
    'With Pro, a tutor gently corrects you, and a keyboard translates inside your other apps.',
  languageTitle: 'Which language is yours?',
  languageBody: 'Photos are translated into it.',
  accountTitle: 'Sign in, if you like',
  accountBody:
    'An account carries a subscription to your other devices. Everything works without one.',
});
