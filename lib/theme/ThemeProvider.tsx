import Feather from '@expo/vector-icons/Feather';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ComponentProps, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/lib/services/ServicesProvider';

import { createPaperTheme } from './paper-theme';
import { darkTheme, lightTheme, ThemeContext } from './theme';
import { useThemePreference } from './theme-preference';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Feather name={name} size={size} color={color} />,
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const { setNativeColorScheme } = useServices();
  const [preference] = useThemePreference();
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  // The native root view shows during screen transitions and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  useEffect(() => {
    setNativeColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [setNativeColorScheme, preference]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
