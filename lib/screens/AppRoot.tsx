import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import type { Services } from '@/lib/services/ServicesProvider';
import { fontAssets } from '@/lib/theme/fonts';

import { AppProviders } from './AppProviders';

const routeContext = require.context('../../app', true, /\.tsx$/);

void preventAutoHideAsync();

/** The composition root. `children` render above the screens. */
export function AppRoot({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Feather.font });
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && (
        <>
          <Router />
          {children}
        </>
      )}
    </AppProviders>
  );
}

function Router() {
  useEffect(() => hideSplashScreen(), []);
  return <ExpoRoot context={routeContext} />;
}
