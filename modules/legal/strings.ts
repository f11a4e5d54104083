import { defineStrings } from '@/lib/i18n';

export const { useT } = defineStrings('legal', {
  terms: 'Terms of use',
  service: 'The service',
  serviceBody:
    'Translations and tutor replies are made by software and can be wrong. Do not rely on them alone where health, safety, money or the law is at stake. Which languages and tutor features you get depends on the server that the app uses.',
  free: 'Free use',
  freeBody:
    'You get {{limit}} translations a day across text, voice and photos, with ads. The count starts again at midnight. A translation that fails is not counted.',
  pro: 'Pro subscription',
  proBody:
    'Pro removes the limit and the ads, and unlocks the tutor and the keyboard. It is sold by the week or by the year, at the price shown before you confirm, and is charged to your store account. It renews by itself unless you cancel at least 24 hours before a period ends.',
  trial: 'Trials',
  trialBody:
    'A trial is offered once to each subscriber, whichever plan they choose. When it ends, it becomes the paid plan unless you have cancelled.',
  cancelling: 'Cancelling and refunds',
  cancellingBody:
    'Cancel under Settings, Subscription. Pro lasts to the end of the period. Deleting the app or your account does not cancel it. Refunds are decided by the store, and a refund ends Pro. Your rights as a consumer are not affected.',
  fairUse: 'Fair use',
  fairUseBody:
    'A subscription is for one person, on their own devices. Automated use may be slowed or refused.',

  privacy: 'Privacy',
  device: 'What stays on your device',
  deviceBody:
    'Your history, phrasebook, tutor chats, settings and offline packs. "Delete all data" in Settings removes history, phrasebook, chats and packs.',
  sent: 'What is sent to the server',
  sentBody:
    'The text that you translate and your messages to the tutor, so that they can be answered. They are neither stored nor logged there. A tutor chat stays in the server’s memory for 10 minutes after its last turn. On a phone, a photo is read on the device, and is sent only when you agree to it. In a browser, the server reads it. Photos are not stored either.',
  speech: 'Speech and the keyboard',
  speechBody:
    'Speech is turned into text by your phone or browser, whose maker may process the audio. The keyboard sends text only when you tap its translate key.',
  kept: 'What the server keeps',
  keptBody:
    'A random identifier, your time zone’s offset, your recent translation counts and your subscription’s records. With an account, also your email address and a hash of your password. Your network address is used to limit sign-ins, new installs and pack downloads. Card details stay with the store.',
  tracking: 'Ads and crash reports',
  trackingBody:
    'The app has no analytics and no ad network, and does not track you. A phone build may send crash reports to Firebase Crashlytics, without your text.',
  deleting: 'Deleting your account',
  deletingBody: 'Use Settings, Delete account, or open {{address}} in any browser.',
});
