import * as Speech from 'expo-speech';
import { create } from 'zustand';
import { pause } from '@/lib/clock';
import { findLanguage } from '@/schemas/languages';
import { useSettings } from '@/state/settings';

const ATTEMPTS = 4;
const ATTEMPT_MS = 500;

/** Null until the device has listed its voices, or has had time to. */
export const useVoices = create(() => ({ voices: null as Speech.Voice[] | null }));

let asking: Promise<void> | undefined;

// Just after launch the list is often empty, and a browser with no voices never answers.
async function askDevice(): Promise<void> {
  for (let attempt = 0; attempt < ATTEMPTS && !useVoices.getState().voices?.length; attempt++) {
    const waited = pause(ATTEMPT_MS);
    await Promise.race([
      waited,
      Speech.getAvailableVoicesAsync().then(
        (voices) => (voices.length ? useVoices.setState({ voices }) : waited),
        () => waited,
      ),
    ]);
  }
  useVoices.setState(({ voices }) => ({ voices: voices ?? [] }));
}

export const loadVoices = (): Promise<void> =>
  (asking ??= askDevice().finally(() => (asking = undefined)));

/** The locale that recognisers and voices know a language by, such as `es-ES`. */
export function speechLocale(lang: string): string {
  const region = findLanguage(lang)?.region;
  return region ? `${lang.split('-')[0]}-${region}` : lang;
}

/** A language's voices, the most natural and usual first. */
export function voicesFor(lang: string, voices: Speech.Voice[] | null): Speech.Voice[] {
  const merit = ({ quality, language, identifier }: Speech.Voice) =>
    Number(quality === Speech.VoiceQuality.Enhanced) * 2 +
    Number(language.replace('_', '-') === speechLocale(lang)) -
    // Apple lists its novelty and robotic voices among the others.
    Number(/eloquence|speech\.synthesis\.voice/.test(identifier)) * 4;
  return (voices ?? [])
    .filter(({ language }) => findLanguage(language)?.code === lang)
    .sort((a, b) => merit(b) - merit(a));
}

export function chosenVoice(lang: string): Speech.Voice | undefined {
  const voices = voicesFor(lang, useVoices.getState().voices);
  const wanted = useSettings.getState().voices[lang];
  return voices.find(({ identifier }) => identifier === wanted) ?? voices[0];
}
