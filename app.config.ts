import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.ektu.bengali';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const LIGHT_BACKGROUND = '#F4EFE3';
const DARK_BACKGROUND = '#0E0D10';
const ICON_BACKGROUND = '#1D4D44';
const ACCENT = '#C58B1B';
const MONOCHROME_ICON = './assets/images/monochrome-icon.png';

/** The pack request must carry no identifier, so the URL has no query and no credentials. */
export function parseContentPackUrl(value: string | undefined): string | undefined {
  if (!value) return undefined;
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || url.search || url.username || url.password) {
    throw new Error('EKTU_CONTENT_PACK_URL must be an HTTPS URL without a query or credentials');
  }
  return url.href;
}

function declareAccessedApi(category: string, reasonCode: string) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reasonCode],
  };
}

const config: ExpoConfig = {
  name: 'Ektu',
  slug: 'ektu',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  extra: { contentPackUrl: parseContentPackUrl(process.env.EKTU_CONTENT_PACK_URL) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // The required-reason APIs that React Native, AsyncStorage and the Expo modules call.
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('UserDefaults', 'CA92.1'),
        declareAccessedApi('FileTimestamp', 'C617.1'),
        declareAccessedApi('SystemBootTime', '35F9.1'),
        declareAccessedApi('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: MONOCHROME_ICON,
      backgroundColor: ICON_BACKGROUND,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications to override it.
    './plugins/withLocalNotificationsOnly.ts',
    './plugins/withoutAndroidBackup.ts',
    './plugins/withAndroidTextClippingFix.ts',
    ['expo-notifications', { icon: MONOCHROME_ICON, color: ACCENT }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
