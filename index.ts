import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { AppRoot } from '@/lib/screens/AppRoot';
import { createStoreBilling } from '@/lib/services/billing/store-billing';
import { createDeviceServices } from '@/lib/services/device-services';
import { createDevicePush } from '@/lib/services/push/device-push';
import type { Services } from '@/lib/services/ServicesProvider';

const services: Services = {
  ...createDeviceServices(),
  // app.config.ts refuses to build without this value.
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  push: createDevicePush(),
  billing: createStoreBilling(),
};

registerRootComponent(() => createElement(AppRoot, { services }));
