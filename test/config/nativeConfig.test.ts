import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Applies every config plugin without writing the native projects. */
const introspectConfig = () =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
    ),
  );

let config;
let ios;
let android;

beforeAll(() => {
  config = introspectConfig();
  ({ ios, android } = config._internal.modResults);
});

const getPluginOptions = (pluginName: string) =>
  config.plugins.filter(Array.isArray).find(([name]) => name === pluginName)[1];

const getAndroidApplication = () => android.manifest.manifest.application[0];

const listAndroidPermissions = () =>
  android.manifest.manifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    maxSdkVersion: attributes['android:maxSdkVersion'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));

const getAndroidColor = (colorsXml, name: string) =>
  colorsXml.resources.color.find((color) => color.$.name === name)._;

describe('both platforms', () => {
  it('takes the version from package.json', () => {
    expect(config.version).toBe(packageJson.version);
  });

  it('uses one application identifier', () => {
    expect(config.ios.bundleIdentifier).toBe('app.rondo.timer');
    expect(config.android.package).toBe('app.rondo.timer');
  });

  it('registers every sound but the tick for notifications', () => {
    const expectedPaths = readdirSync(path.join(PROJECT_DIRECTORY, 'assets/sounds'))
      .filter((fileName) => fileName.endsWith('.wav') && fileName !== 'cue_tick.wav')
      .map((fileName) => `./assets/sounds/${fileName}`);

    expect(new Set(getPluginOptions('expo-notifications').sounds)).toEqual(new Set(expectedPaths));
  });

  it('references only images that exist', () => {
    const imagePaths = [
      config.icon,
      config.ios.icon.light,
      config.ios.icon.dark,
      config.ios.icon.tinted,
      config.android.adaptiveIcon.foregroundImage,
      config.android.adaptiveIcon.monochromeImage,
      getPluginOptions('expo-notifications').icon,
      getPluginOptions('expo-splash-screen').image,
      getPluginOptions('expo-splash-screen').dark.image,
    ];

    const missingPaths = imagePaths.filter(
      (imagePath) => !existsSync(path.join(PROJECT_DIRECTORY, imagePath)),
    );

    expect(missingPaths).toEqual([]);
  });
});

describe('iOS', () => {
  it('allows portrait and both landscape orientations', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  });

  it('follows the system color scheme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('has the time-sensitive notification entitlement', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  it('has no microphone usage description', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('includes AsyncStorage in backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('declares English, Spanish and Portuguese', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'es', 'pt']);
  });

  it('disables over-the-air updates', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

describe('Android', () => {
  it('does not lock the orientation', () => {
    const [mainActivity] = getAndroidApplication().activity;

    expect(mainActivity.$['android:screenOrientation']).toBe('unspecified');
  });

  it('requests USE_EXACT_ALARM', () => {
    expect(listAndroidPermissions()).toContainEqual({ name: 'USE_EXACT_ALARM', isBlocked: false });
  });

  it('requests SCHEDULE_EXACT_ALARM up to Android 12', () => {
    expect(listAndroidPermissions()).toContainEqual({
      name: 'SCHEDULE_EXACT_ALARM',
      maxSdkVersion: '32',
      isBlocked: false,
    });
  });

  it.each([
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])('blocks %s', (name) => {
    expect(listAndroidPermissions()).toContainEqual(
      expect.objectContaining({ name, isBlocked: true }),
    );
  });

  it('requests no foreground service permission', () => {
    const permissionNames = listAndroidPermissions().map(({ name }) => name);

    expect(permissionNames).not.toContainEqual(expect.stringContaining('FOREGROUND_SERVICE'));
  });

  it('declares no service', () => {
    expect(getAndroidApplication()).not.toHaveProperty('service');
  });

  it('raises the AsyncStorage size limit to 50 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '50',
    });
  });

  it('disables predictive back', () => {
    expect(getAndroidApplication().$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  it('declares its languages in a locale config', () => {
    expect(getAndroidApplication().$['android:localeConfig']).toBe('@xml/locales_config');
  });

  it('sets the notification icon', () => {
    expect(getAndroidApplication()['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  it('tints the notification icon orange', () => {
    expect(getAndroidColor(android.colors, 'notification_icon_color')).toBe('#FF8A3D');
  });

  it('has a white splash screen in the light theme', () => {
    expect(getAndroidColor(android.colors, 'splashscreen_background')).toBe('#FFFFFF');
  });

  it('has a black splash screen in the dark theme', () => {
    expect(getAndroidColor(android.colorsNight, 'splashscreen_background')).toBe('#000000');
  });
});
