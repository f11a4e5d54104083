import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const service = {
  $: {
    'android:name': 'com.translatoraitutor.keyboard.KeyboardService',
    'android:label': '@string/app_name',
    'android:permission': 'android.permission.BIND_INPUT_METHOD',
    'android:exported': 'true' as const,
  },
  'intent-filter': [{ action: [{ $: { 'android:name': 'android.view.InputMethod' } }] }],
  'meta-data': [
    { $: { 'android:name': 'android.view.im', 'android:resource': '@xml/translating_keyboard' } },
  ],
};

/** Declares the input method whose code is in modules/keyboard/android. */
const withAndroidKeyboard: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const others = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== service.$['android:name'],
    );
    application.service = [...others, service];
    return manifest;
  });

export default withAndroidKeyboard;
