import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// `android.permissions` in the app config cannot express `maxSdkVersion`.
const EXACT_ALARM_PERMISSIONS = [
  // Android 13 and later grant this one at installation.
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  // Android 12 (API 31 and 32) has only this one.
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  },
];

const PERMISSION_NAMES = EXACT_ALARM_PERMISSIONS.map((permission) => permission.$['android:name']);

/** Declares exact alarms. Without them, expo-notifications silently schedules inexact ones. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !PERMISSION_NAMES.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, ...EXACT_ALARM_PERMISSIONS];
    return modConfig;
  });

export default withExactAlarms;
