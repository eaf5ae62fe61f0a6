import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Average Speed Tracker',
  slug: 'average-speed-tracker',
  scheme: 'averagespeed',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
