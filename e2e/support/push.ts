import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import type { FakePushState } from '../../dev/alerts/FakePush';
import type { Garita } from './garita';

/** The storage key of the app's FakePush. */
const PUSH_STORAGE_KEY = 'dev.push';

/** Sets the notification system's state at the first launch. Call it from `beforeLoad`. */
export async function presetPushState(page: Page, state: Partial<FakePushState>): Promise<void> {
  await page.addInitScript(
    ({ key, json }) => {
      if (window === window.top && !localStorage.getItem(key)) localStorage.setItem(key, json);
    },
    { key: PUSH_STORAGE_KEY, json: JSON.stringify(state) },
  );
}

export async function getPushState(page: Page): Promise<FakePushState> {
  return JSON.parse(await page.evaluate((key) => localStorage[key], PUSH_STORAGE_KEY));
}

/** Inserts a US CPI event, invalidates the cached calendar, and returns the event's id. */
export async function insertCpiEvent(garita: Garita, minutesAhead: number): Promise<string> {
  const eventId = randomUUID();
  await garita.server.runSql(
    `INSERT INTO economic_events (id, indicator_id, source_week, occurrence_index, datetime_utc,
       timing, importance, consensus, previous, status)
     SELECT '${eventId}', id, '2000-01-02', (SELECT count(*) FROM economic_events),
       date_trunc('second', now()) + interval '${minutesAhead} minutes',
       'exact', 3, '0.3%', '0.2%', 'scheduled'
     FROM indicators WHERE currency = 'USD' AND source_title = 'CPI m/m';
     NOTIFY response_invalidations, 'calendar'`,
  );
  return eventId;
}
