import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Garita', slug: 'garita', scheme: 'garita' };

export default config;
