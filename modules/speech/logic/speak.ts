import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { showToast } from '@/lib/toast';
import { useSettings } from '@/state/settings';
import { t } from '../strings';
import { speechPieces } from './pieces';
import { chosenVoice, loadVoices } from './voices';

export const useSpeaking = create(() => ({ current: null as { text: string } | null }));

/** While it is open, the audio session is the recogniser's. */
export const microphone = { open: false };

// iOS mutes speech in silent mode, and listening leaves its audio session very quiet.
function prepareSpeaker(): void {
  if (Platform.OS !== 'ios') return;
  ExpoSpeechRecognitionModule.setCategoryIOS({
    category: 'playback',
    categoryOptions: ['mixWithOthers'],
    mode: 'spokenAudio',
  });
}

export async function stopSpeaking(): Promise<void> {
  useSpeaking.setState({ current: null });
  await Speech.stop().catch(() => undefined);
}

const speakPiece = (piece: string, options: Speech.SpeechOptions) =>
  new Promise<'done' | 'stopped' | 'failed'>((resolve) =>
    Speech.speak(piece, {
      ...options,
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    }),
  );

/** Reads the text in place of whatever is being read. False if the language has no voice. */
export async function speak(text: string, lang: string): Promise<boolean> {
  const stopped = stopSpeaking();
  const reading = { text };
  const isCurrent = () => useSpeaking.getState().current === reading;
  useSpeaking.setState({ current: reading });
  await Promise.all([stopped, loadVoices()]);

  const voice = chosenVoice(lang);
  if (voice && !microphone.open) prepareSpeaker();
  const rate = useSettings.getState().speechRate;
  for (const piece of speechPieces(text)) {
    if (!voice || !isCurrent()) break;
    const end = await speakPiece(piece, {
      voice: voice.identifier,
      language: voice.language,
      rate,
    });
    if (end === 'failed' && isCurrent()) showToast(t('speakFailed'));
    if (end !== 'done') break;
  }
  if (isCurrent()) useSpeaking.setState({ current: null });
  return voice !== undefined;
}

export async function speakIfAutomatic(text: string, lang: string): Promise<void> {
  if (useSettings.getState().autoSpeak) await speak(text, lang);
}
