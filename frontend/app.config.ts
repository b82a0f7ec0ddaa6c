import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ritumitra',
  slug: 'ritumitra',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
};

export default config;
