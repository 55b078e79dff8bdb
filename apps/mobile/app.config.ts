import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.roomtone';
const BRAND = '#5B21B6';
const androidMapsKey = process.env.ANDROID_MAPS_KEY;

const config: ExpoConfig = {
  name: 'Roomtone',
  slug: 'roomtone',
  scheme: 'roomtone',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    // Libraries declare these, and the app uses none.
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: 'Roomtone uses the microphone to record your rehearsals.',
        enableBackgroundPlayback: true,
        enableBackgroundRecording: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Roomtone adds the photos you pick to an advance or a listing.',
        cameraPermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roomtone uses your location to list the nearest venues first, and to place your own.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
};

export default config;
