import { addMinutes } from 'date-fns/addMinutes';

import { findImminentEvent, findNextMajorEvent, getEventDay } from './calendar-event';
import { buildEvent, buildReleasedEvent, NOW } from './testing/calendar-events';
import { getDayKey } from './week';

function buildEventAfter(minutes: number) {
  return buildEvent({ datetimeUtc: addMinutes(NOW, minutes).toISOString() });
}

describe('getEventDay', () => {
  it("puts a timed event on its day in the device's zone", () => {
    const event = buildEvent({ datetimeUtc: '2027-01-14T02:00:00Z' });

    expect(getDayKey(getEventDay(event))).toBe('2027-01-13');
  });

  it('puts an all-day event on its UTC date', () => {
    const event = buildEvent({ datetimeUtc: '2027-01-14T02:00:00Z', timing: 'all_day' });

    expect(getDayKey(getEventDay(event))).toBe('2027-01-14');
  });
});

describe('findNextMajorEvent', () => {
  it.each([
    ['of medium importance', buildEvent({ importance: 2 })],
    ['cancelled', buildEvent({ status: 'cancelled' })],
    ['tentative', buildEvent({ timing: 'tentative' })],
    ['released', buildReleasedEvent()],
    ['six minutes past', buildEventAfter(-6)],
  ])('skips an event that is %s', (_description, skippedEvent) => {
    const expectedEvent = buildEventAfter(90);

    expect(findNextMajorEvent([skippedEvent, expectedEvent], NOW)).toBe(expectedEvent);
  });

  it('keeps an event whose result is a minute late', () => {
    expect(findNextMajorEvent([buildEventAfter(-1)], NOW)).toBeDefined();
  });
});

describe('findImminentEvent', () => {
  it.each([
    [60, true],
    [61, false],
  ])('for an event in %i minutes finds it: %s', (minutes, isExpected) => {
    const event = findImminentEvent([buildEventAfter(minutes)], ['EUR', 'USD'], NOW);

    expect(event !== undefined).toBe(isExpected);
  });

  it('ignores the events of other currencies', () => {
    expect(findImminentEvent([buildEventAfter(12)], ['EUR', 'GBP'], NOW)).toBeUndefined();
  });
});
