import * as v from 'valibot';

import { defineSetting, useSetting } from '@/lib/storage/settings';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const themeSetting = defineSetting('theme', v.picklist(THEME_PREFERENCES), 'system');

export function useThemePreference() {
  return useSetting(themeSetting);
}
