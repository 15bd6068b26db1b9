import {
  CalendarDialogResultActions,
  EntityTypes,
  type ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { CalendarEntry, CalendarResult, DeviceCalendar } from './device-calendar';

const WRITE_ONLY = true;

/** Only iOS has a default calendar, and only Android sets `isPrimary`. */
async function findDefaultCalendar(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();

  const calendars = await getCalendars(EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  return writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
}

async function addEntry(entry: CalendarEntry): Promise<CalendarResult> {
  const { granted } = await requestCalendarPermissions(WRITE_ONLY);
  if (!granted) return 'denied';

  const calendar = await findDefaultCalendar();
  if (!calendar) return 'no_calendar';

  const { action } = await calendar.addEventWithForm(entry);
  return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
}

export function createSystemCalendar(): DeviceCalendar {
  return { addEntry, openSettings };
}
