import { defineStrings } from '@/lib/i18n';

export const { useT } = defineStrings('entitlement', {
  left: '{{left}} left',
  leftToday: '{{left}} of {{limit}} free translations left today',
  pro: 'Pro',
  limitTitle: "You have used today's {{limit}} free translations",
  resetsAtMidnight: 'You get {{limit}} more at midnight, in {{wait}}.',
  resetsLater: 'You get {{limit}} more in {{wait}}.',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  goUnlimited: 'Translate without limits',
  tutorLocked: 'The tutor is part of Pro',
  keyboardLocked: 'The keyboard is part of Pro',
  lockedBody: 'Anything you have saved here is kept for when you subscribe.',
  seePlans: 'See plans',
});
