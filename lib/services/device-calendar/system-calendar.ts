import {
  CalendarDialogResultActions,
  EntityTypes,
  getCalendars,
  requestCalendarPermissions,
} from 'expo-calendar';
import { openSettings } from 'expo-linking';

import type { CalendarEntry, CalendarResult, DeviceCalendar } from './device-calendar';

const WRITE_ONLY = true;

async function addEntry(entry: CalendarEntry): Promise<CalendarResult> {
  const { granted } = await requestCalendarPermissions(WRITE_ONLY);
  if (!granted) return 'denied';

  const calendars = await getCalendars(EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  const calendar = writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
  if (!calendar) return 'no_calendar';

  const { action } = await calendar.addEventWithForm(entry);
  return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
}

export function createSystemCalendar(): DeviceCalendar {
  return { addEntry, openSettings };
}
