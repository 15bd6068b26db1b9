import type { TextStyle } from 'react-native';

/** Horizontal padding of every screen. */
export const GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const DISABLED_OPACITY = 0.45;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { small: 12, medium: 16, button: 18, card: 20, sheet: 28, pill: 999 } as const;

// Each weight is a family of its own: Android ignores `fontWeight` for fonts loaded at run time.
export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  font: keyof typeof fontFamilies,
  letterSpacing: number,
) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[font], letterSpacing };
}

export const textStyles = {
  display: createTextStyle(56, 64, 'bold', -2.4),
  displaySmall: createTextStyle(36, 42, 'bold', -1.4),
  screenTitle: createTextStyle(30, 36, 'bold', -1.1),
  articleTitle: createTextStyle(28, 33, 'bold', -0.9),
  headline: createTextStyle(24, 29, 'bold', -0.7),
  sectionTitle: createTextStyle(19, 24, 'bold', -0.4),
  figure: createTextStyle(17, 22, 'bold', -0.3),
  rowTitle: createTextStyle(16, 21, 'bold', -0.3),
  input: createTextStyle(17, 22, 'semiBold', -0.2),
  articleBody: createTextStyle(17, 27, 'medium', -0.15),
  body: createTextStyle(15, 22, 'medium', -0.15),
  bodyStrong: createTextStyle(15, 22, 'bold', -0.2),
  label: createTextStyle(13, 18, 'semiBold', -0.1),
  caption: createTextStyle(13, 18, 'medium', -0.1),
  captionStrong: createTextStyle(13, 18, 'bold', -0.1),
  footnote: createTextStyle(12, 16, 'medium', -0.05),
  footnoteStrong: createTextStyle(12, 16, 'bold', -0.1),
  overline: { ...createTextStyle(12, 16, 'bold', 0.6), textTransform: 'uppercase' },
  tabLabel: createTextStyle(11, 14, 'bold', -0.1),
  mono: createTextStyle(12, 18, 'mono', -0.3),
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
