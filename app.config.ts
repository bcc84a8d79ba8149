// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readApiUrl } from './plugins/readApiUrl';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withDocumentsExcludedFromBackup } from './plugins/withDocumentsExcludedFromBackup';
import { lightPalette } from './src/ui/theme/colors';

const APP_ID = 'app.siskin.scanner';
const CAMERA_PURPOSE = 'Siskin uses the camera to read codes, products, text and coins.';
const PHOTOS_PURPOSE = 'Siskin reads codes, products, text and coins in a photo that you choose.';

/** The required-reason APIs that React Native, AsyncStorage and the Expo modules call. */
const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const apiUrl = readApiUrl(process.env.EXPO_PUBLIC_API_URL, process.env.NODE_ENV === 'production');

const config: ExpoConfig = {
  name: 'Siskin',
  slug: 'siskin',
  scheme: 'siskin',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: apiUrl.startsWith('http:'),
      },
      // The Wi-Fi library links Core Location, so App Review requires this text. iOS never shows it.
      NSLocationWhenInUseUsageDescription:
        'Siskin checks that your phone has joined a Wi-Fi network that you scanned.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: lightPalette.accent,
    },
    // Android 12 grants the fine location, which joining Wi-Fi needs, only with the coarse one.
    permissions: ['android.permission.ACCESS_COARSE_LOCATION'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: PHOTOS_PURPOSE,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: lightPalette.accent },
    ],
    'expo-localization',
    'react-native-wifi-reborn',
  ],
};

export default withDocumentsExcludedFromBackup(withAsyncStorageSize(config));
