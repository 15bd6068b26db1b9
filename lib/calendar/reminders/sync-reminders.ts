import type { ApiClient } from '@/lib/api/api-client';
import type { SettingAccessor } from '@/lib/storage/settings';

import { mergeServerReminders, type Reminder, type ReminderList } from './reminder-list';

async function requestAccountReminders(api: ApiClient, list: ReminderList): Promise<Reminder[]> {
  const changedIds = Object.keys(list.pendingChanges);
  if (changedIds.length === 0) return (await api.get('/me/reminders')).items;

  const body = {
    addedEventIds: changedIds.filter((id) => list.pendingChanges[id] === 'add'),
    removedEventIds: changedIds.filter((id) => list.pendingChanges[id] === 'remove'),
  };
  return (await api.patch('/me/reminders', { body })).items;
}

async function requestGuestReminders(api: ApiClient, list: ReminderList): Promise<Reminder[]> {
  const eventIds = list.reminders.map(({ event }) => event.id);
  if (eventIds.length === 0) return [];
  return (await api.post('/calendar/guest-reminders', { body: { eventIds } })).items;
}

/** Sends the pending changes and stores each reminder's event as the server has it now. */
export async function syncReminders(
  api: ApiClient,
  storedList: SettingAccessor<ReminderList>,
): Promise<void> {
  const sentList = storedList.getValue();
  const requestReminders = sentList.ownerId ? requestAccountReminders : requestGuestReminders;
  const serverReminders = await requestReminders(api, sentList);

  const currentList = storedList.getValue();
  if (currentList.ownerId === sentList.ownerId) {
    storedList.setValue(
      mergeServerReminders(currentList, sentList.pendingChanges, serverReminders),
    );
  }
}
