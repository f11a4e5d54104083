import { defineStrings } from '@/lib/i18n';

export const { useT } = defineStrings('voice', {
  title: 'Voice',
  conversation: 'Conversation',
  conversationHint: 'Take turns. Each turn changes direction.',
  start: 'Start listening',
  stop: 'Stop and save',
  prompt: 'Tap the microphone and speak {{language}}.',
  listening: 'Listening for {{language}}…',
  finishing: 'Finishing…',
  nextSpeaker: 'Switch to {{language}}',
  silence: 'Stopped after a minute of silence.',
  length: 'Stopped after five minutes.',
  deniedTitle: 'The microphone is off for this app',
});
