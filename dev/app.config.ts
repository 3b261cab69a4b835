import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import rootConfig from '../app.config';

const config: ExpoConfig = {
  ...rootConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  // Plugins configure the native build, which is made from the root project.
  plugins: [],
};

export default config;
