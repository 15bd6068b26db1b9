import { buildAgendaItems, findInitialIndex, selectWeekEvents } from './agenda-items';
import type { CalendarEvent } from './calendar-event';
import { buildEvent, NOW } from './testing/calendar-events';
import { getDayKey, getWeekStart } from './week';

const WEEK_START = getWeekStart(NOW);

function buildEventAt(utcTime: string, fields: Partial<CalendarEvent> = {}) {
  return buildEvent({ id: utcTime, datetimeUtc: `2027-01-13T${utcTime}:00Z`, ...fields });
}

function listTodayKeys(events: CalendarEvent[]) {
  return buildAgendaItems(events, WEEK_START, NOW)
    .filter((item) => getDayKey(item.day) === '2027-01-13')
    .map((item) => item.key);
}

function getInitialKey(events: CalendarEvent[], focusedEventId?: string) {
  const items = buildAgendaItems(events, WEEK_START, NOW);
  return items[findInitialIndex(items, NOW, focusedEventId)]?.key;
}

describe('buildAgendaItems', () => {
  it('puts the now line between past and future events', () => {
    const keys = listTodayKeys([buildEventAt('13:00'), buildEventAt('13:30')]);

    expect(keys).toEqual(['2027-01-13', '13:00', 'now', '13:30']);
  });

  it('lists an event without a time first', () => {
    const keys = listTodayKeys([
      buildEventAt('07:00'),
      buildEventAt('12:00', { timing: 'tentative' }),
    ]);

    expect(keys).toEqual(['2027-01-13', '12:00', '07:00', 'now']);
  });

  it('marks a day without events', () => {
    expect(listTodayKeys([])).toEqual(['2027-01-13', '2027-01-13-empty']);
  });
});

describe('selectWeekEvents', () => {
  it("drops the events that fall outside the week in the device's zone", () => {
    const saturdayBefore = buildEvent({ datetimeUtc: '2027-01-10T03:00:00Z' });
    const lastSaturdayNight = buildEvent({ datetimeUtc: '2027-01-17T03:00:00Z' });

    expect(selectWeekEvents([saturdayBefore, lastSaturdayNight], WEEK_START)).toEqual([
      lastSaturdayNight,
    ]);
  });
});

describe('findInitialIndex', () => {
  const busyMorning = ['07:00', '08:00', '09:00', '10:00', '11:00'].map((time) =>
    buildEventAt(time),
  );

  it("opens at today's header", () => {
    expect(getInitialKey([buildEventAt('13:00')])).toBe('2027-01-13');
  });

  it("opens at the leading row of a busy day's latest release", () => {
    const simultaneousEvent = buildEventAt('11:00', { id: 'second-row' });

    expect(getInitialKey([...busyMorning, simultaneousEvent])).toBe('11:00');
  });

  it('opens at the focused event', () => {
    expect(getInitialKey(busyMorning, '08:00')).toBe('08:00');
  });

  it('opens another week at its first row', () => {
    expect(findInitialIndex(buildAgendaItems([], new Date(2027, 0, 17), NOW), NOW)).toBe(0);
  });
});
