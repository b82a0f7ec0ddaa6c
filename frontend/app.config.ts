import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import nativeStrings from './src/i18n/nativeStrings.json';
import tokens from './src/theme/tokens.json';

const APPLICATION_ID = 'org.ritumitra.app';
const { foreground: brandColor, fill: brandFill } = tokens.tones.primary;
const permissionTexts = nativeStrings.en.ios;
const customerCareNumber: unknown = process.env.CUSTOMER_CARE_NUMBER;

const config: ExpoConfig = {
  name: 'Ritumitra',
  slug: 'ritumitra',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  // Keeps the system's pickers light in dark mode. On Android it needs expo-system-ui.
  userInterfaceStyle: 'light',
  icon: './assets/brand/icon.png',
  locales: nativeStrings,
  extra: { customerCareNumber },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A restored outbox would send its writes a second time from another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: brandFill,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/withoutRemotePush.js',
    './plugins/withAsyncStorageSize.js',
    'expo-background-task',
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: brandColor }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash-icon.png', imageWidth: 160, backgroundColor: brandFill },
    ],
  ],
};

export default config;
