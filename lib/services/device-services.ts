import { openURL } from 'expo-linking';
import { Appearance } from 'react-native';

import { createSystemCalendar } from './device-calendar/system-calendar';
import type { Services } from './ServicesProvider';
import { createSecureTokenStore } from './token-store/secure-token-store';
import { createDeviceTransport } from './transport/device-transport';
import { DeviceWebView } from './web-view/DeviceWebView';
import { readDeviceFont } from './web-view/read-device-font';

/** The services that work on any phone, with no store account or push credentials. */
export type PlatformServices = Omit<Services, 'apiUrl' | 'push' | 'billing'>;

export function createDeviceServices(): PlatformServices {
  return {
    transport: createDeviceTransport(),
    tokenStore: createSecureTokenStore(),
    deviceCalendar: createSystemCalendar(),
    WebView: DeviceWebView,
    readFontAsDataUrl: readDeviceFont,
    createVideoSource: async (uri, headers) => ({ uri, headers }),
    openUrl: openURL,
    setNativeColorScheme: Appearance.setColorScheme,
  };
}
