import { getLocales } from 'expo-localization';
import { createSavedStore } from '@/lib/storage/saved-store';
import { AUTO, findLanguage } from '@/schemas/languages';
import { settingsSchema, type Settings } from '@/schemas/records';

const MAX_RECENT_LANGUAGES = 5;

const deviceLanguage =
  getLocales()
    .map(({ languageTag }) => findLanguage(languageTag)?.code)
    .find(Boolean) ?? 'en';

/** People type in their own language, so the first target is another one. */
export const firstTargetFor = (nativeLang: string): string => (nativeLang === 'en' ? 'es' : 'en');

export const useSettings = createSavedStore<Settings>({
  key: 'settings',
  schema: settingsSchema,
  initial: {
    nativeLang: deviceLanguage,
    sourceLang: AUTO,
    targetLang: firstTargetFor(deviceLanguage),
    autoSpeak: false,
    speechRate: 1,
    onboarded: false,
    userId: null,
    voices: {},
    recentLangs: [],
  },
});

export function noteLanguageUsed(code: string): void {
  const { recentLangs } = useSettings.getState();
  if (code === AUTO || recentLangs[0] === code) return;
  const others = recentLangs.filter((other) => other !== code);
  useSettings.setState({ recentLangs: [code, ...others].slice(0, MAX_RECENT_LANGUAGES) });
}

/** The user's own languages, which detection takes as a prior. */
export function ownLanguages(): string[] {
  const { nativeLang, sourceLang, targetLang, recentLangs } = useSettings.getState();
  const codes = new Set([nativeLang, sourceLang, targetLang, ...recentLangs]);
  return [...codes].filter((code) => code !== AUTO);
}
