import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.keyway.field';
const BRAND_COLOR = '#0C2A3A';

const buildNumber = process.env.BUILD_NUMBER ?? '1';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

/** Android infers these from the permissions, which would exclude laptops and some handhelds. */
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
  'android.hardware.location.gps',
  'android.hardware.location.network',
  'android.hardware.touchscreen',
  'android.hardware.wifi',
];

const withOptionalHardware: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return manifestConfig;
  });

/** By default Android restarts the activity, closing any form, when a Bluetooth scanner connects. */
const withInputDeviceChanges: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const defaultChanges = activity.$['android:configChanges']?.split('|') ?? [];
    const changes = new Set([...defaultChanges, 'navigation', 'touchscreen']);
    activity.$['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });

const config: ExpoConfig = {
  name: 'Keyway',
  slug: 'keyway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Keyway connects to your maintenance server on this network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    // A restored copy of the offline store would give two devices the same `deviceId` and queue.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The debug manifest overrides this, so a development build still reaches an HTTP server.
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Keyway uses the camera to scan bar codes and photograph your work.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Keyway adds your position to photos, readings and audits, and shows you on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default withInputDeviceChanges(withOptionalHardware(config));
