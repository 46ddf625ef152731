import type { ExpoConfig } from 'expo/config';

import packageJson from '../package.json';

// Expo Go and the browser ignore native configuration, so none is repeated here.
const config: ExpoConfig = {
  name: 'Rondo',
  slug: 'rondo-dev',
  version: packageJson.version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  web: { favicon: require.resolve('../assets/images/icon-dark.png') },
};

export default config;
