import path from 'node:path';

import { type ExpoConfig, getConfig } from 'expo/config';

const { exp: productionConfig } = getConfig(path.resolve(__dirname, '..'), {
  isPublicConfig: true,
});

const config: ExpoConfig = {
  ...productionConfig,
  name: 'Upcourt Dev',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
