import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = process.env.APP_ID ?? 'com.translatoraitutor.app';
const APP_GROUP = `group.${APP_ID}`;
const BRAND = '#5A67D8';
const release = process.env.APP_VARIANT === 'release';
const weekly = process.env.APP_STORE_WEEKLY_PRODUCT;
const annual = process.env.APP_STORE_ANNUAL_PRODUCT;

const PERMISSION_TEXTS = {
  cameraPermission:
    'The camera photographs signs, menus and documents so that they can be translated.',
  photosPermission: 'The photo that you pick is read so that its text can be translated.',
  microphonePermission: 'The microphone hears what you say to the translator and the tutor.',
  speechRecognitionPermission: 'What you say is turned into text for the translator and the tutor.',
};

function backendUrl(): string | undefined {
  const address = process.env.BACKEND_URL?.trim().replace(/\/+$/, '') || undefined;
  if (release && !address?.startsWith('https://')) {
    throw new Error('A release build needs BACKEND_URL, and it must start with https://');
  }
  if (address && !(/^https?:\/\//.test(address) && URL.canParse(address))) {
    throw new Error('BACKEND_URL must be an address such as http://192.168.1.20:8787');
  }
  return address;
}

function privacyManifest(crashReports: boolean) {
  const collected = (kind: string, linked = true) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
    NSPrivacyCollectedDataTypeLinked: linked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  });
  const reasons = {
    UserDefaults: 'CA92.1',
    FileTimestamp: 'C617.1',
    SystemBootTime: '35F9.1',
    DiskSpace: 'E174.1',
  };
  return {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      ...['EmailAddress', 'UserID', 'PurchaseHistory', 'OtherUsageData'].map((kind) =>
        collected(kind),
      ),
      ...(crashReports ? [collected('CrashData', false)] : []),
    ],
    NSPrivacyAccessedAPITypes: Object.entries(reasons).map(([category, reason]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    })),
  };
}

const FIREBASE_PLUGINS: Plugins = [
  // Its Swift Package mode refuses static frameworks.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const FIREBASE_PODS = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics', 'RNMLKitTextRecognition'],
};

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { version, devDependencies } = JSON.parse(
    readFileSync(path.join(projectRoot, 'package.json'), 'utf8'),
  );
  const onnxSeries = (devDependencies['onnxruntime-react-native'] as string).replace(/\.\d+$/, '');
  const ifPresent = (file: string) =>
    existsSync(path.join(projectRoot, file)) ? `./${file}` : undefined;
  const firebaseIos = ifPresent('GoogleService-Info.plist');
  const firebaseAndroid = ifPresent('google-services.json');
  const crashReports = Boolean(firebaseIos ?? firebaseAndroid);
  const buildNumber = process.env.BUILD_NUMBER ?? '1';

  return {
    name: 'Translator AI Tutor',
    slug: 'translator-ai-tutor',
    scheme: 'translatoraitutor',
    version,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber,
      appleTeamId: process.env.APPLE_TEAM_ID,
      googleServicesFile: firebaseIos,
      config: { usesNonExemptEncryption: false },
      usesAppleSignIn: true,
      entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !release,
        },
      },
      privacyManifests: privacyManifest(crashReports),
    },
    android: {
      package: APP_ID,
      versionCode: Number(buildNumber),
      googleServicesFile: firebaseAndroid,
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark.png',
        backgroundColor: BRAND,
      },
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'ACCESS_WIFI_STATE',
      ].map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: './assets/icon.png' },
    plugins: [
      'expo-router',
      [
        'expo-splash-screen',
        {
          image: './assets/mark.png',
          imageWidth: 240,
          backgroundColor: BRAND,
          dark: { backgroundColor: '#1F2937' },
        },
      ],
      ['expo-camera', { ...PERMISSION_TEXTS, barcodeScannerEnabled: false }],
      ['expo-image-picker', PERMISSION_TEXTS],
      ['expo-speech-recognition', PERMISSION_TEXTS],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-build-properties',
        {
          android: { usesCleartextTraffic: !release },
          ios: {
            extraPods: [{ name: 'onnxruntime-c', version: `~> ${onnxSeries}.0` }],
            ...(crashReports && FIREBASE_PODS),
          },
        },
      ],
      ...(crashReports ? FIREBASE_PLUGINS : []),
      // Exporting scripts does not need it, and it would warn of a missing Apple team each time.
      ...(process.argv.includes('export') ? [] : ['@bacons/apple-targets']),
      './plugins/with-android-keyboard.ts',
      './plugins/with-android-storage.ts',
      ['./plugins/with-onnxruntime.ts', { series: onnxSeries }],
    ],
    extra: {
      /** For phones. The browser build talks to its own origin. */
      backendUrl: backendUrl(),
      sandboxStore: !release,
      appStoreProducts: { ...(weekly && { weekly }), ...(annual && { annual }) },
      appGroup: APP_GROUP,
      crashReports,
    },
  };
}
