import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/lib/screens/AppRoot';
import type { PlatformServices } from '@/lib/services/device-services';

import { FakePush } from './alerts/FakePush';
import { PushBanner } from './alerts/PushBanner';
import { getApiUrl } from './api-url';
import { FakeBilling } from './billing/FakeBilling';
import { DevMenu } from './menu/DevMenu';

/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw when a browser loads them. */
const platformServices: PlatformServices =
  Platform.OS === 'web'
    ? require('./browser/browser-services').createBrowserServices()
    : require('@/lib/services/device-services').createDeviceServices();
/* eslint-enable @typescript-eslint/no-require-imports */

const apiUrl = getApiUrl();
const push = new FakePush(apiUrl);
const billing = new FakeBilling(apiUrl);
const services = { ...platformServices, apiUrl, push, billing };

function DevRoot() {
  return (
    <AppRoot services={services}>
      <DevMenu push={push} billing={billing} />
      <PushBanner push={push} />
    </AppRoot>
  );
}

registerRootComponent(DevRoot);
