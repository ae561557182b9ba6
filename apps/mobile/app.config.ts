import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BACKGROUND_COLOR = '#0b0b0d';
// Android's default limit of 6 MB holds about one school year.
const ANDROID_STORAGE_LIMIT_MB = 1024;

const config: ExpoConfig = {
  name: 'Chalkline',
  slug: 'chalkline',
  scheme: 'chalkline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // iPads, and Android tablets from Android 16, ignore this and rotate.
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  ios: { bundleIdentifier: 'app.chalkline.mobile', supportsTablet: true },
  android: {
    package: 'app.chalkline.mobile',
    allowBackup: false,
    // Added by Expo's template and expo-file-system. Files pass through the system's own pickers.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    '@react-native-community/datetimepicker',
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
    { type: 'property', key, value: String(ANDROID_STORAGE_LIMIT_MB) },
  ];
  return gradleConfig;
});
