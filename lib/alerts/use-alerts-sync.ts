import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { NotificationTarget } from '@/lib/services/push/push-service';
import { useServices } from '@/lib/services/ServicesProvider';

import { openNotificationTarget } from './open-notification-target';
import { useDeviceRegistration } from './use-device-registration';

/** Keeps this phone registered for pushes, and opens the content of a tapped notification. */
export function useAlertsSync(): void {
  const { push } = useServices();
  // Not router.canDismiss(), which is false on the screen that a link launched the app at.
  const segments: string[] = useSegments();
  const openTarget = useEffectEvent((target: NotificationTarget) =>
    openNotificationTarget(target, segments.includes('(tabs)')),
  );

  useDeviceRegistration();
  useEffect(() => push.onOpen((target) => openTarget(target)), [push]);
}
