import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { fontFamilies } from './tokens';

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: -0.1 },
});

export function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.positive,
      onPrimary: colors.background,
      primaryContainer: colors.positiveContainer,
      onPrimaryContainer: colors.textPrimary,
      secondary: colors.textSecondary,
      secondaryContainer: colors.surfaceVariant,
      onSecondaryContainer: colors.textPrimary,
      tertiary: colors.premium,
      tertiaryContainer: colors.premiumContainer,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.surfaceRaised,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textTertiary,
      error: colors.negative,
      errorContainer: colors.negativeContainer,
      outline: colors.outline,
      outlineVariant: colors.outlineVariant,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePositive,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surfaceRaised,
        level2: colors.surfaceRaised,
        level3: colors.surfaceRaised,
        level4: colors.surfaceRaised,
        level5: colors.surfaceRaised,
      },
    },
  };
}
