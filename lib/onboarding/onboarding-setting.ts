import * as v from 'valibot';

import { defineSetting, useSetting } from '@/lib/storage/settings';

export const onboardingSetting = defineSetting('hasCompletedOnboarding', v.boolean(), false);

export function useHasCompletedOnboarding() {
  return useSetting(onboardingSetting);
}
