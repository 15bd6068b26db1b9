import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Set by the end-to-end harness before the page loads, so that one export serves every run. */
  var garitaApiUrl: string | undefined;
}

/** A phone reaches the API on the machine that serves the bundle, not on its own localhost. */
function getServerHostname(): string {
  return Platform.OS === 'web'
    ? window.location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

export function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? 8000;
  return globalThis.garitaApiUrl ?? `http://${getServerHostname()}:${port}`;
}
