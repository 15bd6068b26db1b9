import type { ConfigContext } from 'expo/config';

function getApiUrl(): string {
  const value = process.env.GARITA_API_URL;
  if (!value || !URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(
      `GARITA_API_URL must be the server's https:// address, got ${JSON.stringify(value)}. ` +
        'For development, run `npm run dev`.',
    );
  }
  // The WebView compares this text with the normalized address that it is asked to load.
  return new URL(value).href.replace(/\/+$/, '');
}

/** Adds the settings that differ between deployments to app.json. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    extra: { ...config.extra, apiUrl: getApiUrl() },
  };
}
