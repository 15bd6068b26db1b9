import {
  addReminder,
  changeOwner,
  EMPTY_REMINDER_LIST,
  mergeServerReminders,
  removeReminder,
  type ReminderList,
} from './reminder-list';
import { buildReminder } from './testing/reminders';

const CPI_REMINDER = buildReminder('cpi', 20);
const GDP_REMINDER = buildReminder('gdp', 90);

function listEventIds(list: ReminderList) {
  return list.reminders.map(({ event }) => event.id);
}

function createSyncedList(ownerId: string | null) {
  return mergeServerReminders({ ...EMPTY_REMINDER_LIST, ownerId }, {}, [CPI_REMINDER]);
}

describe('changeOwner', () => {
  it("queues a guest's reminders for the account that signs in", () => {
    const list = changeOwner(createSyncedList(null), 'user-1');

    expect(listEventIds(list)).toEqual(['cpi']);
    expect(list.pendingChanges).toEqual({ cpi: 'add' });
  });

  it("does not apply a guest's removal to the account", () => {
    const guestList = removeReminder(createSyncedList(null), 'cpi');

    expect(changeOwner(guestList, 'user-1').pendingChanges).toEqual({});
  });

  it.each([null, 'user-2'])("drops an account's reminders when the owner becomes %s", (ownerId) => {
    expect(changeOwner(createSyncedList('user-1'), ownerId)).toEqual({
      ...EMPTY_REMINDER_LIST,
      ownerId,
    });
  });
});

describe('mergeServerReminders', () => {
  it('clears the changes that the server acknowledged', () => {
    const list = addReminder(EMPTY_REMINDER_LIST, CPI_REMINDER);

    expect(mergeServerReminders(list, list.pendingChanges, [CPI_REMINDER]).pendingChanges).toEqual(
      {},
    );
  });

  it('drops a reminder that another device removed', () => {
    expect(listEventIds(mergeServerReminders(createSyncedList('user-1'), {}, []))).toEqual([]);
  });

  it('keeps a reminder that was added during the request', () => {
    const list = addReminder(createSyncedList('user-1'), GDP_REMINDER);

    expect(listEventIds(mergeServerReminders(list, {}, [CPI_REMINDER]))).toEqual(['cpi', 'gdp']);
  });

  it('does not restore a reminder that was removed during the request', () => {
    const sentList = addReminder(EMPTY_REMINDER_LIST, CPI_REMINDER);
    const list = removeReminder(sentList, 'cpi');

    expect(mergeServerReminders(list, sentList.pendingChanges, [CPI_REMINDER])).toMatchObject({
      reminders: [],
      pendingChanges: { cpi: 'remove' },
    });
  });
});
