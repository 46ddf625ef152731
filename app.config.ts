import type { ExpoConfig } from 'expo/config';
import configureAudio from 'expo-audio/plugin';
import configureLocalization from 'expo-localization/plugin';
import configureNotifications from 'expo-notifications/plugin';
import configureSplashScreen from 'expo-splash-screen/plugin';

import packageJson from './package.json';

const APPLICATION_ID = 'app.rondo.timer';

/** Every sound but the countdown tick, which no notification uses. */
const NOTIFICATION_SOUNDS = [
  './assets/sounds/cue_beep.wav',
  './assets/sounds/cue_bell.wav',
  './assets/sounds/cue_chime.wav',
  './assets/sounds/cue_clap.wav',
  './assets/sounds/cue_finish.wav',
  './assets/sounds/cue_gong.wav',
  './assets/sounds/cue_silence.wav',
  './assets/sounds/cue_step_start.wav',
  './assets/sounds/cue_whistle.wav',
];

const config: ExpoConfig = {
  name: 'Rondo',
  slug: 'rondo',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  // The native projects allow landscape for Run. Each screen's `orientation` option narrows this.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon-light.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: './assets/images/icon-light.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // AsyncStorage holds the only copy of the user's timers and is excluded by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: '#111114',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    // Run and the Editor intercept the back action to ask for confirmation.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    // Must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    configureNotifications({
      icon: './assets/images/notification-icon.png',
      color: '#FF8A3D',
      sounds: NOTIFICATION_SOUNDS,
    }),
    './plugins/withExactAlarms',
    ['./plugins/withAsyncStorageSize', { maxSizeMb: 50 }],
    configureAudio({
      microphonePermission: false,
      recordAudioAndroid: false,
      enableBackgroundPlayback: false,
    }),
    configureLocalization({ supportedLocales: ['en', 'es', 'pt'] }),
    configureSplashScreen({
      image: './assets/images/splash-icon.png',
      imageWidth: 120,
      backgroundColor: '#FFFFFF',
      dark: { image: './assets/images/splash-icon.png', backgroundColor: '#000000' },
    }),
  ],
};

export default config;
