import { useEffect } from 'react';

import { useServices } from '@/lib/services/ServicesProvider';

import { openNotificationTarget } from './open-notification-target';
import { useDeviceRegistration } from './use-device-registration';

/** Keeps this phone registered for pushes, and opens the content of a tapped notification. */
export function useAlertsSync(): void {
  const { push } = useServices();

  useDeviceRegistration();
  useEffect(() => push.onOpen(openNotificationTarget), [push]);
}
