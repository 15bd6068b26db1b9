import type { VideoSource } from 'expo-video';
import { createContext, use, type PropsWithChildren } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { BillingService } from './billing/billing-service';
import type { DeviceCalendar } from './device-calendar/device-calendar';
import type { PushService } from './push/push-service';
import type { TokenStore } from './token-store/token-store';
import type { Transport } from './transport/transport';
import type { WebViewComponent } from './web-view/web-view';

/** Everything outside the app. An entry point builds it and passes it to the root component. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  transport: Transport;
  tokenStore: TokenStore;
  push: PushService;
  billing: BillingService;
  deviceCalendar: DeviceCalendar;
  WebView: WebViewComponent;
  readFontAsDataUrl: (assetId: number) => Promise<string>;
  /** Returns a source that expo-video can play from an address that requires `headers`. */
  createVideoSource: (uri: string, headers: Record<string, string>) => Promise<VideoSource>;
  /** Hands an address to the system. Screens call it through `useOpenExternalUrl`. */
  openUrl: (url: string) => Promise<unknown>;
  /** Sets the scheme of what the system draws in the app, such as scroll bars and share sheets. */
  setNativeColorScheme: (scheme: ColorSchemeName) => void;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesProvider');
  }
  return services;
}
