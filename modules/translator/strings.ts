import { defineStrings } from '@/lib/i18n';

export const { t, useT } = defineStrings('translator', {
  title: 'Translate',
  inputLabel: 'Text to translate',
  inputTitle: 'Enter text',
  placeholder: 'Type or paste',
  paste: 'Paste',
  nothingToPaste: 'There is no text to paste',
  unclear: 'Language unclear – choose one',
  detected: 'Detected language: {{language}}. Change',
  chooseSource: 'Translate from',
  counter: '{{length}} / {{limit}}',
  tooLong_one: 'Too long by 1 character. Shorten it to translate.',
  tooLong_other: 'Too long by {{count}} characters. Shorten it to translate.',
  voice: 'Translate speech',
  camera: 'Translate with the camera',
  speakSource: 'Read your text aloud',
  translating: 'Translating',
  swapped: 'Now translating into {{language}}',
});
