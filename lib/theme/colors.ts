export const brandColors = {
  green: '#19D97A',
  onGreen: '#04140B',
  gold: '#F2C14E',
  onGold: '#2A1D04',
} as const;

export const lightColors = {
  background: '#FFFFFF',
  /** Sheets and dialogs, which must stand out from a black background. */
  surfaceRaised: '#FFFFFF',
  surfaceVariant: '#F4F6F5',
  divider: '#E6EAE8',
  outlineVariant: '#CDD3D0',
  outline: '#858E89',
  textPrimary: '#0F1311',
  textSecondary: '#3A423E',
  textTertiary: '#646D68',
  /** For fills only. Green text and icons use `positive`. */
  primary: brandColors.green as string,
  onPrimary: brandColors.onGreen as string,
  positive: '#007A45',
  positiveContainer: '#DDF9EB',
  negative: '#C2410C',
  negativeContainer: '#FDEEE6',
  premium: '#8A6100',
  premiumContainer: '#FDF4DC',
  /** The offline banner, snackbars and question bubbles. Grey in the dark theme, to avoid glare. */
  inverseSurface: '#0F1311',
  onInverseSurface: '#FFFFFF',
  inversePositive: '#19D97A',
  scrim: 'rgba(4, 10, 7, 0.5)',
  illustrationOutline: '#0A5C3C',
  /** Text and tracks on a gradient, the same in both themes. */
  onGradient: '#FFFFFF',
  onGradientMuted: 'rgba(255, 255, 255, 0.82)',
  gradientTrack: 'rgba(255, 255, 255, 0.2)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  surfaceRaised: '#1C201E',
  surfaceVariant: '#141716',
  divider: '#282E2B',
  outlineVariant: '#363D39',
  outline: '#66706A',
  textPrimary: '#EEF1EF',
  textSecondary: '#BAC2BD',
  textTertiary: '#8C9690',
  positive: '#19D97A',
  positiveContainer: '#06281A',
  negative: '#FF7A45',
  negativeContainer: '#2E140A',
  premium: '#F2C14E',
  premiumContainer: '#2A1F06',
  inverseSurface: '#303734',
  onInverseSurface: '#EEF1EF',
  scrim: 'rgba(0, 0, 0, 0.72)',
  illustrationOutline: '#0E8A52',
};

/** Backgrounds of illustrations, the same in both themes. `accent` draws on top. */
export const gradients = {
  green: { start: '#0A5C3C', end: '#04241A', accent: '#5BF0A8' },
  gold: { start: '#6B4A08', end: '#2A1D04', accent: '#F2C14E' },
  teal: { start: '#0E4A5C', end: '#06202B', accent: '#7FDBF0' },
  violet: { start: '#3E2480', end: '#1A1033', accent: '#B9A2FF' },
  blue: { start: '#173F8A', end: '#0A1733', accent: '#8FB8FF' },
  rust: { start: '#7A2E12', end: '#2E1006', accent: '#FFA982' },
} as const;

export type GradientName = keyof typeof gradients;
