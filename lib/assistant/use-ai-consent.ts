import { useState } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { defineSetting, useSetting, useSettingAccessor } from '@/lib/storage/settings';

export const consentSetting = defineSetting('aiConsentUserIds', v.array(v.string()), []);

/** Defers an action until this account has agreed, on this device, to send questions to a model. */
export function useAiConsent(userId: string) {
  const [consentingUserIds, setConsentingUserIds] = useSetting(consentSetting);
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null);

  function requireConsent(action: () => void): void {
    if (consentingUserIds.includes(userId)) {
      action();
      return;
    }
    Keyboard.dismiss();
    setPendingAction(() => action);
  }

  function acceptConsent(): void {
    setConsentingUserIds([...consentingUserIds, userId]);
    setPendingAction(null);
    pendingAction?.();
  }

  return {
    isRequested: pendingAction !== null,
    requireConsent,
    acceptConsent,
    declineConsent: () => setPendingAction(null),
  };
}

export function useDeleteAiConsent(): (userId: string) => void {
  const { getValue, setValue } = useSettingAccessor(consentSetting);
  return (userId) => setValue(getValue().filter((id) => id !== userId));
}
