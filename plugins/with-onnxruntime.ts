import { withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const repairs = (series: string) => `
project(':onnxruntime-react-native') {
  // Its script compares React Native versions with a class that Gradle 9 removed.
  ext.VersionNumber = [parse: { String version -> version.tokenize('.')[1].toInteger() }]
  // It asks for the newest runtime, whatever its own code was written for.
  configurations.configureEach {
    resolutionStrategy.force 'com.microsoft.onnxruntime:onnxruntime-android:${series}.+'
  }
  // Google Play requires libraries that load with 16 KB memory pages.
  plugins.withId('com.android.library') {
    android.defaultConfig.externalNativeBuild.cmake.arguments '-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON'
  }
}
`;

/** Repairs the library's Android build from outside, so that installing needs no patch step. */
const withOnnxRuntime: ConfigPlugin<{ series: string }> = (config, { series }) =>
  withProjectBuildGradle(config, (gradle) => {
    const block = repairs(series);
    // Before the root plugins, which evaluate the other projects.
    gradle.modResults.contents = gradle.modResults.contents
      .replace(block, '')
      .replace(/^apply plugin:/m, `${block}$&`);
    return gradle;
  });

export default withOnnxRuntime;
