import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { useSession } from '@/lib/account/use-session';
import { usePushPermission } from '@/lib/alerts/use-push-permission';
import { ApiError } from '@/lib/api/api-error';
import { useApi } from '@/lib/api/DataProvider';
import { useIsOnline } from '@/lib/api/use-is-online';
import { useLiveReconnect, useLiveUpdates } from '@/lib/api/use-live-updates';
import { useServices } from '@/lib/services/ServicesProvider';
import { useSetting, useSettingAccessor } from '@/lib/storage/settings';

import { reconcileNotifications, triggerTimesSetting } from './reconcile-notifications';
import { changeOwner, reminderListSetting } from './reminder-list';
import { syncReminders } from './sync-reminders';

/** Keeps the stored reminders, the server's and the phone's notifications in agreement. */
export function useRemindersSync(): void {
  useServerSync();
  useNotificationSync();
}

function useServerSync(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const userId = useSession().user?.id ?? null;
  const storedList = useSettingAccessor(reminderListSetting);
  const [{ reminders, pendingChanges }] = useSetting(reminderListSetting);
  const sync = useSerialTask(useCallback(() => syncReminders(api, storedList), [api, storedList]));

  useEffect(() => {
    storedList.setValue(changeOwner(storedList.getValue(), userId));
    if (isOnline) sync();
  }, [storedList, userId, isOnline, sync]);

  useEffect(() => {
    if (isOnline && Object.keys(pendingChanges).length > 0) sync();
  }, [pendingChanges, isOnline, sync]);

  // A release notifies every open app, and one without reminders has nothing to refresh.
  function syncAfterCalendarChange() {
    if (reminders.length > 0) sync();
  }
  useLiveUpdates('calendar', syncAfterCalendarChange);
  useLiveReconnect(syncAfterCalendarChange);
  useForegroundEffect(sync);
}

function useNotificationSync(): void {
  const { push } = useServices();
  const permission = usePushPermission();
  const storedList = useSettingAccessor(reminderListSetting);
  const storedTriggerTimes = useSettingAccessor(triggerTimesSetting);
  const [{ reminders }] = useSetting(reminderListSetting);

  const reconcile = useSerialTask(
    useCallback(async () => {
      const isAllowed = (await push.getPermission()) === 'granted';
      const triggerTimes = await reconcileNotifications(
        push,
        isAllowed ? storedList.getValue().reminders : [],
        storedTriggerTimes.getValue(),
        new Date(),
      );
      storedTriggerTimes.setValue(triggerTimes);
    }, [push, storedList, storedTriggerTimes]),
  );

  useEffect(reconcile, [reminders, permission, reconcile]);
  useForegroundEffect(reconcile);
}

function useForegroundEffect(effect: () => void): void {
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && effect()), [effect]);
}

/** Returns a function that runs `task` after the current run. At most one run is ever waiting. */
function useSerialTask(task: () => Promise<void>): () => void {
  const lastRun = useRef(Promise.resolve());
  const isWaiting = useRef(false);

  return useCallback(() => {
    if (isWaiting.current) return;
    isWaiting.current = true;
    lastRun.current = lastRun.current
      .then(() => {
        isWaiting.current = false;
        return task();
      })
      .catch((error: unknown) => {
        // A failed request leaves its changes pending for the next run.
        if (!(error instanceof ApiError)) console.warn('Failed to update the reminders', error);
      });
  }, [task]);
}
