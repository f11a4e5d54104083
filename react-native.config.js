import { existsSync } from 'node:fs';

const UNLINKED = { platforms: { ios: null, android: null } };
const hasFirebase = ['google-services.json', 'GoogleService-Info.plist'].some((file) =>
  existsSync(new URL(file, import.meta.url)),
);

export default {
  dependencies: {
    // Its unimodule.json makes autolinking take it for an Expo module and skip it.
    'onnxruntime-react-native': {
      platforms: {
        android: {
          sourceDir: 'android',
          packageImportPath: 'import ai.onnxruntime.reactnative.OnnxruntimePackage;',
          packageInstance: 'new OnnxruntimePackage()',
        },
      },
    },
    ...(!hasFirebase && {
      '@react-native-firebase/app': UNLINKED,
      '@react-native-firebase/crashlytics': UNLINKED,
    }),
    // Google's pods do not build for the simulator on Apple silicon.
    ...(process.env.WITHOUT_ML_KIT && { '@react-native-ml-kit/text-recognition': UNLINKED }),
  },
};
