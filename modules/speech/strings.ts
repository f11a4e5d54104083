import { defineStrings } from '@/lib/i18n';

export const { t, useT } = defineStrings('speech', {
  speak: 'Read aloud',
  stop: 'Stop reading',
  noVoice: 'This device has no voice for {{language}}',
  speakFailed: 'The text could not be read aloud',
  denied: 'To hear you, the app needs the microphone and speech recognition. Typing still works.',
  unavailable: 'This device or browser has no speech recognition. You can type instead.',
  language: 'Speech recognition on this device does not know this language.',
  network: 'Speech recognition needs a connection for this language.',
  microphone: 'The microphone is missing or in use by another app.',
  failed: 'Speech recognition stopped. Try again.',
});
