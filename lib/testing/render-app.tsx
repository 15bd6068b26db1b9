import { screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AccountEffects } from '@/lib/account/AccountEffects';
import type { User } from '@/lib/account/stored-user';
import { createBillingMock } from '@/lib/billing/testing/billing-fixtures';
import { onboardingSetting } from '@/lib/onboarding/onboarding-setting';
import { AppProviders } from '@/lib/screens/AppProviders';
import { CrashScreen } from '@/lib/screens/CrashScreen';
import type { Services } from '@/lib/services/ServicesProvider';
import { writeStoredValue } from '@/lib/storage/stored-value';

import { FAKE_API_URL, FakeServer } from './fake-server';
import { FakeTokenStore } from './fake-token-store';
import { FakeWebView } from './FakeWebView';
import { MemoryPush } from './MemoryPush';
import { storeSession } from './session';

interface AppOptions {
  server?: FakeServer;
  /** Starts the app signed in as this user. */
  user?: User;
  services?: Partial<Services>;
  initialUrl?: string;
}

interface RenderAppOptions extends AppOptions {
  /** The route that renders `element`, as a path under app/, such as "articles/[id]". */
  route?: string;
  /** More routes. Any other address renders an empty screen. */
  routes?: Record<string, ComponentType>;
}

/** A service whose methods reject, for a test that does not supply its own. */
function createMissingService<Service extends object>(name: keyof Services): Service {
  return new Proxy({} as Service, {
    get: (_target, method) => () =>
      Promise.reject(new Error(`${name}.${String(method)} needs services.${name} in renderApp`)),
  });
}

function TestLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <AccountEffects />
    </>
  );
}

/** Renders `element` as a screen inside the app's providers and a router, with fake timers on. */
export function renderApp(element: ReactElement, options: RenderAppOptions = {}) {
  const { route = 'index', routes } = options;
  const initialUrl = options.initialUrl ?? (route === 'index' ? '/' : `/${route}`);
  const EmptyScreen = () => null;
  return renderRoutes(
    {
      // Without a boundary, an error during a render makes the test hang until its timeout.
      _layout: { default: TestLayout, ErrorBoundary: CrashScreen },
      index: EmptyScreen,
      '(auth)/sign-in': EmptyScreen,
      '[...path]': EmptyScreen,
      [route]: () => element,
      ...routes,
    },
    { ...options, initialUrl },
  );
}

/** Renders the routes of app/, with their navigators and every domain's background work. */
export async function launchApp({
  isOnboarded = true,
  ...options
}: AppOptions & { isOnboarded?: boolean } = {}) {
  await writeStoredValue(onboardingSetting.key, isOnboarded);
  const services = { billing: createBillingMock(), ...options.services };
  return renderRoutes('./app', { ...options, services });
}

async function renderRoutes(routes: Parameters<typeof renderRouter>[0], options: AppOptions) {
  const { server = new FakeServer(), user, initialUrl } = options;
  const services: Services = {
    apiUrl: FAKE_API_URL,
    transport: server,
    tokenStore: new FakeTokenStore(),
    push: new MemoryPush(),
    billing: createMissingService('billing'),
    deviceCalendar: createMissingService('deviceCalendar'),
    WebView: FakeWebView,
    readFontAsDataUrl: async () => 'data:font/ttf;base64,',
    createVideoSource: async (uri, headers) => ({ uri, headers }),
    openUrl: jest.fn(async () => {}),
    setNativeColorScheme: jest.fn(),
    ...options.services,
  };
  if (user) {
    await storeSession(services.tokenStore, user);
  }

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services}>
        <View testID="app">{children}</View>
      </AppProviders>
    );
  }

  const result = renderRouter(routes, { initialUrl, wrapper: Wrapper });
  await screen.findByTestId('app');
  return { ...result, server, services };
}
