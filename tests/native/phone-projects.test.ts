import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import plist from 'plist';
import { projectFiles } from './support/compiled';
import { copyProject } from './support/project-copy';

const APP = 'ios/TranslatorAITutor';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const RELEASE = {
  APP_VARIANT: 'release',
  BACKEND_URL: 'https://api.example.org/',
  APP_ID: 'org.example.translator',
};

describe('a release build', () => {
  const project = copyProject(RELEASE);
  before(() => project.prebuild());

  test('is generated without changing package.json', () => {
    assert.equal(project.read('package.json'), readFileSync('package.json', 'utf8'));
  });

  test('talks to the configured backend, over HTTPS only, with no sandbox store', async () => {
    const { extra } = await project.config();
    assert.equal(extra.backendUrl, 'https://api.example.org');
    assert.equal(extra.sandboxStore, false);
    assert.match(project.read(MANIFEST), /usesCleartextTraffic="false"/);
    assert.deepEqual(plist.parse(project.read(`${APP}/Info.plist`)).NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('asks Android only for the permissions that the app uses', async () => {
    const roots = [
      ...Object.values(await project.libraries('android')).map(
        ({ platforms }) => platforms.android.sourceDir,
      ),
      ...(await project.modules('android')).flatMap(({ projects = [] }) =>
        projects.map(({ sourceDir }) => sourceDir),
      ),
    ];
    const ofLibrary = (root) => {
      try {
        return readFileSync(`${root}/src/main/AndroidManifest.xml`, 'utf8');
      } catch {
        return '';
      }
    };
    const manifests = [project.read(MANIFEST), ...roots.map(ofLibrary)]
      .join('')
      .replace(/<!--.*?-->/gs, '');
    const tags = [
      ...manifests.matchAll(/<uses-permission[^>]*?android:name="[\w.]+\.(\w+)"[^>]*>/g),
    ];
    const removed = tags.filter(([tag]) => tag.includes('"remove"')).map(([, name]) => name);
    const asked = new Set(tags.map(([, name]) => name).filter((name) => !removed.includes(name)));
    assert.deepEqual([...asked].sort(), [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('explains each iOS permission in its own words', () => {
    // The development client's text is taken out by its own build step in a release.
    const { NSLocalNetworkUsageDescription: _, ...info } = plist.parse(
      project.read(`${APP}/Info.plist`),
    );
    const texts = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    assert.deepEqual(
      texts.map(([key]) => key).sort(),
      ['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'].map(
        (name) => `NS${name}UsageDescription`,
      ),
    );
    for (const [, text] of texts) assert.match(text, /translat/);
  });

  test('may offer Sign in with Apple', () => {
    assert.match(project.read(`${APP}/TranslatorAITutor.entitlements`), /applesignin/);
  });

  test('declares no tracking, and its reasons for the APIs that need one', () => {
    const privacy = plist.parse(project.read(`${APP}/PrivacyInfo.xcprivacy`));
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.match(JSON.stringify(privacy.NSPrivacyAccessedAPITypes), /UserDefaults.*CA92\.1/);
    assert.doesNotMatch(JSON.stringify(privacy), /CrashData/);
  });

  test('embeds the iOS keyboard, in the app group and able to ask for Full Access', async () => {
    const xcode = project.read(`${APP}.xcodeproj/project.pbxproj`);
    assert.match(xcode, /TranslatingKeyboard\.appex in Embed/);
    assert.match(xcode, /PRODUCT_BUNDLE_IDENTIFIER = org\.example\.translator\.keyboard;/);
    for (const setting of ['IPHONEOS_DEPLOYMENT_TARGET', 'MARKETING_VERSION']) {
      assert.equal(new Set(xcode.match(new RegExp(`${setting} = .*`, 'g'))).size, 1, setting);
    }
    const group = 'group.org.example.translator';
    assert.equal((await project.config()).extra.appGroup, group);
    for (const file of [`${APP}/TranslatorAITutor`, 'ios/.targets/TranslatingKeyboard/generated']) {
      const entitlements = plist.parse(project.read(`${file}.entitlements`));
      assert.deepEqual(entitlements['com.apple.security.application-groups'], [group]);
    }
    const { NSExtension } = plist.parse(project.read('targets/keyboard/Info.plist'));
    assert.equal(NSExtension.NSExtensionAttributes.RequestsOpenAccess, true);
  });

  test('declares an Android keyboard that exists and that only the system may bind', () => {
    const [service, name] = project
      .read(MANIFEST)
      .match(/<service android:name="([\w.]+)".*?<\/service>/s);
    assert.match(service, /permission="android\.permission\.BIND_INPUT_METHOD"/);
    assert.match(service, /android\.view\.InputMethod/);
    assert.equal(projectFiles(`*/${name.replaceAll('.', '/')}.kt`).length, 1);
    assert.equal(projectFiles(`*/res/${service.match(/resource="@(.+?)"/)[1]}.xml`).length, 1);
  });

  test('has room for a full history, and a pinned ONNX Runtime', () => {
    assert.match(project.read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
    assert.match(
      project.read('android/build.gradle'),
      /onnxruntime-android:\d+\.\d+\.\+'[^]*apply plugin/,
    );
    assert.match(project.read('ios/Podfile.properties.json'), /onnxruntime-c.*~> \d/);
  });

  for (const [platform, expoPlatform] of [
    ['android', 'android'],
    ['ios', 'apple'],
  ]) {
    test(`links the app's native code on ${platform}, and leaves Firebase out`, async () => {
      const libraries = await project.libraries(platform);
      for (const name of ['onnxruntime-react-native', '@react-native-ml-kit/text-recognition']) {
        assert.ok(libraries[name]?.platforms[platform], name);
      }
      assert.deepEqual(
        FIREBASE.filter((name) => name in libraries),
        [],
      );

      const modules = (await project.modules(expoPlatform)).map(({ packageName }) => packageName);
      const own = projectFiles('modules/*/expo-module.config.json')
        .filter((file) => JSON.parse(readFileSync(file, 'utf8')).platforms.includes(expoPlatform))
        .map((file) => file.split('/')[1]);
      for (const name of ['keyboard', 'expo-camera', 'expo-speech-recognition', ...own]) {
        assert.ok(modules.includes(name), name);
      }
    });
  }
});

describe("a development build with Firebase's files", () => {
  const project = copyProject(
    { BACKEND_URL: 'http://127.0.0.1:8787' },
    { 'google-services.json': '{}', 'GoogleService-Info.plist': plist.build({}) },
  );
  before(() => project.prebuild());

  test('links and starts Crashlytics', async () => {
    for (const platform of ['android', 'ios']) {
      const libraries = await project.libraries(platform);
      assert.deepEqual(
        FIREBASE.filter((name) => name in libraries),
        FIREBASE,
      );
    }
    assert.equal((await project.config()).extra.crashReports, true);
    assert.match(project.read('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
    assert.match(project.read(`${APP}/AppDelegate.swift`), /FirebaseApp\.configure/);
    assert.match(project.read(`${APP}/PrivacyInfo.xcprivacy`), /CrashData/);
  });

  test('may use plain HTTP and the sandbox store', async () => {
    assert.match(project.read(MANIFEST), /usesCleartextTraffic="true"/);
    assert.equal((await project.config()).extra.sandboxStore, true);
  });
});

test('an address that a build could not use is refused', async () => {
  for (const [settings, message] of [
    [{ ...RELEASE, BACKEND_URL: 'http://api.example.org' }, /must start with https/],
    [{ ...RELEASE, BACKEND_URL: '' }, /needs BACKEND_URL/],
    [{ BACKEND_URL: 'localhost:8787' }, /must be an address/],
  ]) {
    await assert.rejects(copyProject(settings).prebuild(), message);
  }
});
