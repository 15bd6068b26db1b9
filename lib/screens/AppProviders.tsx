import { I18nProvider } from '@lingui/react';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from '@/lib/account/SessionProvider';
import { DataProvider } from '@/lib/api/DataProvider';
import { SnackbarProvider } from '@/lib/components/Snackbar';
import { i18n } from '@/lib/i18n/i18n';
import { ServicesProvider, type Services } from '@/lib/services/ServicesProvider';
import { SettingsProvider } from '@/lib/storage/settings';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';

/** Renders its children once the settings, the session and the cache are read from the device. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nProvider i18n={i18n}>
          <ServicesProvider services={services}>
            <DataProvider apiUrl={services.apiUrl} transport={services.transport}>
              <SessionProvider tokenStore={services.tokenStore}>
                <SettingsProvider>
                  <ThemeProvider>
                    <SnackbarProvider>{children}</SnackbarProvider>
                  </ThemeProvider>
                </SettingsProvider>
              </SessionProvider>
            </DataProvider>
          </ServicesProvider>
        </I18nProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
