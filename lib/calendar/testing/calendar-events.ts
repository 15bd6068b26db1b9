import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';

import type { CalendarEvent } from '../calendar-event';

/** Wednesday, 9:18 a. m. in San Juan: twelve minutes before the default event. */
export const NOW = new Date('2027-01-13T13:18:00Z');

export function buildEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    id: fields.title ?? 'cpi',
    datetimeUtc: '2027-01-13T13:30:00Z',
    timing: 'exact',
    country: 'US',
    currency: 'USD',
    title: 'IPC mensual',
    subject: 'IPC de EE. UU.',
    explanation: 'Mide cuánto cambian los precios.',
    type: 'CPI',
    importance: 3,
    consensus: '0.3%',
    previous: '0.2%',
    actual: null,
    summary: null,
    surprise: null,
    status: 'scheduled',
    ...fields,
  };
}

export function buildReleasedEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return buildEvent({ actual: '0.4%', surprise: 'above', status: 'released', ...fields });
}

/** Serves `events` as the API does. Call it again on the same server to change them. */
export function serveEvents(events: CalendarEvent[], server = new FakeServer()): FakeServer {
  return server
    .on('get', '/calendar/events', ({ query }) => ({
      items: events.filter(
        ({ datetimeUtc }) =>
          datetimeUtc >= String(query.startTime) && datetimeUtc < String(query.endTime),
      ),
    }))
    .on('get', '/calendar/events/{id}', ({ path }) => {
      const event = events.find(({ id }) => id === path.id);
      if (!event) throw createErrorReply(404, 'not_found', 'No encontramos este evento.');
      const earlierReleases = events
        .filter((other) => other.subject === event.subject && other.datetimeUtc < event.datetimeUtc)
        .reverse();
      return { event, earlierReleases, nextRelease: null };
    });
}
