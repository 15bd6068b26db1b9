import { Asset } from 'expo-asset';

import type { PlatformServices } from '@/lib/services/device-services';

import { createBrowserTransport } from '../account/browser-transport';
import { BrowserTokenStore } from '../account/BrowserTokenStore';
import { BrowserCalendar } from '../course/BrowserCalendar';
import { adaptPage } from './adapt-page';
import { BrowserWebView } from './BrowserWebView';

async function readBrowserFont(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A browser's video element cannot send headers, so the file is downloaded first. */
async function downloadVideo(uri: string, headers: Record<string, string>): Promise<string> {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} answered ${response.status}`);
  }
  return URL.createObjectURL(await response.blob());
}

export function createBrowserServices(): PlatformServices {
  adaptPage();
  return {
    transport: createBrowserTransport(),
    tokenStore: new BrowserTokenStore(),
    deviceCalendar: new BrowserCalendar(),
    WebView: BrowserWebView,
    readFontAsDataUrl: readBrowserFont,
    createVideoSource: downloadVideo,
    openUrl: async (url) => window.open(url, '_blank', 'noopener'),
    // react-native-web has no Appearance.setColorScheme.
    setNativeColorScheme: () => {},
  };
}
