/** Keeps the Expo CLI off the network and from rewriting tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Skips the download of the standalone React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Lazy bundles cannot be served for files outside dev/.
  EXPO_NO_METRO_LAZY: '1',
};
