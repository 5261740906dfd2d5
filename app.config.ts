// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withBackgroundLaunch } from './plugins/with-background-launch';
import { withBlockedPermissions } from './plugins/with-blocked-permissions';
import { withFileProvider } from './plugins/with-file-provider';
import { withLocalNotificationsOnly } from './plugins/with-local-notifications-only';
import { withNoSystemBackups } from './plugins/with-no-system-backups';
import { withPrivacyManifest } from './plugins/with-privacy-manifest';
import { parseApiUrl } from './src/lib/parse-api-url';
import { darkColors, lightColors } from './src/theme/colors';

const APPLICATION_ID = 'app.tuckaway.mobile';
const PHOTOS_PURPOSE =
  'Tuckaway reads your photos and videos to back them up and to find the ones you can safely remove from this phone. It also saves the ones you bring back from your cloud.';
const SAVE_PHOTOS_PURPOSE = 'Tuckaway adds the photo or video that you chose to your library.';

// Fails the release build, instead of the released app, on a missing or clear-text URL.
if (process.env.NODE_ENV === 'production') {
  parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
}

const config: ExpoConfig = {
  name: 'Tuckaway',
  slug: 'tuckaway',
  scheme: 'tuckaway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Signs both the app and its File Provider extension.
    appleTeamId: process.env.APPLE_TEAM_ID,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: lightColors.accent,
    },
  },
  plugins: [
    '@bacons/apple-targets',
    [
      'expo-audio',
      { enableBackgroundPlayback: false, microphonePermission: false, recordAudioAndroid: false },
    ],
    'expo-background-task',
    [
      'expo-build-properties',
      {
        // Android 11 and later share one storage model.
        android: { minSdkVersion: 30 },
        // The iOS 27 SDK requires the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_PURPOSE, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PURPOSE,
        // The share sheet's Save Image and Save Video actions ask for add-only access as this app.
        savePhotosPermission: SAVE_PHOTOS_PURPOSE,
        granularPermissions: ['photo', 'video'],
        // Without it, Android zeroes the GPS tags of every file that the app reads.
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.accent }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: lightColors.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: darkColors.background },
      },
    ],
    ['expo-video', { supportsPictureInPicture: true }],
  ],
};

const LOCAL_PLUGINS = [
  withBackgroundLaunch,
  withBlockedPermissions,
  withFileProvider,
  withLocalNotificationsOnly,
  withNoSystemBackups,
  withPrivacyManifest,
];

export default LOCAL_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);
