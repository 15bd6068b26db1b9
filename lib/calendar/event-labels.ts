import { t } from '@lingui/core/macro';

import { getCountryName } from '@/lib/format/countries';
import { formatTime } from '@/lib/format/dates';

import type { CalendarEvent } from './calendar-event';

export const MISSING_FIGURE = '–';

/** "9:30 a. m.", or what stands in for the time. */
export function formatEventTime(event: CalendarEvent): string {
  switch (event.timing) {
    case 'exact':
      return formatTime(event.datetimeUtc);
    case 'all_day':
      return t`Todo el día`;
    default:
      return t`Hora por confirmar`;
  }
}

/** Undefined when the figures cannot be compared, or for a value of a newer server. */
export function getSurpriseLabel(surprise: CalendarEvent['surprise']): string | undefined {
  const labels = {
    above: t`Por encima del consenso`,
    below: t`Por debajo del consenso`,
    in_line: t`En línea con el consenso`,
  };
  return surprise ? labels[surprise] : undefined;
}

/** Names only the statuses that the figures do not already show. */
export function getStatusLabel(status: CalendarEvent['status']): string | undefined {
  switch (status) {
    case 'cancelled':
      return t`Cancelado`;
    case 'revised':
      return t`Revisado`;
    default:
      return undefined;
  }
}

export function getImportanceLabel(importance: number): string {
  return [t`Importancia baja`, t`Importancia media`][importance - 1] ?? t`Importancia alta`;
}

/** "Actual 0.4%", "Por encima del consenso" and so on, for the facts that the event has. */
export function listEventFacts(event: CalendarEvent): string[] {
  const { actual, consensus, previous } = event;
  return [
    getStatusLabel(event.status),
    actual && t`Actual ${actual}`,
    getSurpriseLabel(event.surprise),
    consensus && t`Consenso ${consensus}`,
    previous && t`Anterior ${previous}`,
    event.summary,
  ].filter((fact): fact is string => Boolean(fact));
}

/** Everything that a row shows, as a screen reader says it. */
export function describeEvent(event: CalendarEvent): string {
  return [
    event.title,
    getCountryName(event.country),
    formatEventTime(event),
    getImportanceLabel(event.importance),
    ...listEventFacts(event),
  ].join(', ');
}

/** Splits "0.4%" into its number and its unit. Undefined for a value such as "3.49|2.4". */
export function splitFigure(figure: string | null): { number: string; unit: string } | undefined {
  const [, number, unit = ''] = /^(-?[\d.]+)([%KMBT]?)$/.exec(figure ?? '') ?? [];
  return number ? { number, unit } : undefined;
}
