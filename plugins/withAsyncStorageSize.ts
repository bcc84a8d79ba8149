import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const MAX_DATABASE_SIZE_MB = 1024;

/** Raises the 6 MB limit of AsyncStorage on Android, which a long history exceeds. */
export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
