import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.translatoraitutor.app';
const release = process.env.APP_VARIANT === 'release';

const config: ExpoConfig = {
  name: 'Translator AI Tutor',
  slug: 'translator-ai-tutor',
  scheme: 'translatoraitutor',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single' },
  plugins: ['expo-router'],
  extra: {
    /** For phones. The browser build talks to its own origin. */
    backendUrl: process.env.BACKEND_URL,
    sandboxStore: !release,
    appGroup: `group.${APP_ID}`,
    crashReports: false,
  },
};

export default config;
