import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import { createSystemCalendar } from './system-calendar';

jest.mock('expo-calendar', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const ENTRY = { title: 'Mentoría', startDate: new Date(0), endDate: new Date(1), notes: '' };

function createCalendar(fields) {
  const addEventWithForm = jest.fn(async () => ({ action: 'saved' }));
  return { allowsModifications: true, addEventWithForm, ...fields };
}

function addEntry({ platform = 'android', granted = true, calendars = [] }) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(requestCalendarPermissions).mockResolvedValue({ granted });
  jest.mocked(getCalendars).mockResolvedValue(calendars);
  return createSystemCalendar().addEntry(ENTRY);
}

it('opens the form on the default calendar on iOS', async () => {
  const defaultCalendar = createCalendar();
  jest.mocked(getDefaultCalendarSync).mockReturnValue(defaultCalendar);

  await addEntry({ platform: 'ios', calendars: [createCalendar(), defaultCalendar] });

  expect(defaultCalendar.addEventWithForm).toHaveBeenCalledWith(ENTRY);
});

it('opens the form on the primary writable calendar on Android', async () => {
  const primaryCalendar = createCalendar({ isPrimary: true });

  const result = await addEntry({ calendars: [createCalendar(), primaryCalendar] });

  expect(result).toBe('saved');
  expect(primaryCalendar.addEventWithForm).toHaveBeenCalledWith(ENTRY);
});

it('reports a denied permission', async () => {
  expect(await addEntry({ granted: false })).toBe('denied');
});

it('reports an Android phone whose calendars are all read-only', async () => {
  const calendars = [createCalendar({ allowsModifications: false })];

  expect(await addEntry({ calendars })).toBe('no_calendar');
});
