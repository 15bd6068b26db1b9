import * as v from 'valibot';

import { defineSetting, useSetting } from '@/lib/storage/settings';

import type { CalendarEvent } from './calendar-event';

export const IMPORTANCE_LEVELS = [1, 2, 3] as const;

const filterSchema = v.object({
  minImportance: v.picklist(IMPORTANCE_LEVELS),
  /** An empty list selects every country. */
  countries: v.array(v.string()),
});

export type CalendarFilter = v.InferOutput<typeof filterSchema>;

export const NO_FILTER: CalendarFilter = { minImportance: 1, countries: [] };

const filterSetting = defineSetting('calendarFilter', filterSchema, NO_FILTER);

export function useCalendarFilter() {
  return useSetting(filterSetting);
}

export function matchesFilter(event: CalendarEvent, filter: CalendarFilter): boolean {
  const { minImportance, countries } = filter;
  return (
    event.importance >= minImportance &&
    (countries.length === 0 || countries.includes(event.country))
  );
}
