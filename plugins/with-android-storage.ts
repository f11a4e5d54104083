import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage stops at 6 MB by default. A full history of long photo texts is about 60 MB. */
const withAndroidStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return gradle;
  });

export default withAndroidStorage;
