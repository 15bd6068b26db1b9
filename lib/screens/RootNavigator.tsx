import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';

import { AccountEffects } from '@/lib/account/AccountEffects';
import { useHasCompletedOnboarding } from '@/lib/onboarding/onboarding-setting';
import { OnboardingScreen } from '@/lib/onboarding/OnboardingScreen';
import { useTheme } from '@/lib/theme/theme';

import { AppEffects } from './AppEffects';

// A native modal would cover dialogs and snackbars on iOS, so these routes only animate like one.
const MODAL_ROUTE_NAMES = ['(auth)', '(app)/paywall'];

export function RootNavigator() {
  const [hasCompletedOnboarding, setHasCompletedOnboarding] = useHasCompletedOnboarding();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  // Onboarding replaces the navigator instead of being a route, so no link can skip it.
  if (!hasCompletedOnboarding) {
    return <OnboardingScreen onComplete={() => setHasCompletedOnboarding(true)} />;
  }
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: MODAL_ROUTE_NAMES.includes(route.name) ? 'slide_from_bottom' : 'default',
        })}
      />
      <AccountEffects />
      <AppEffects />
    </ThemeProvider>
  );
}
