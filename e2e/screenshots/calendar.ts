import type { Page } from 'playwright-core';

import type { Garita } from '../support/garita';
import { failRequests, setOffline, stallRequests } from '../support/network';
import type { Scene } from '../support/scene';

const CSV_HEADER = 'Title,Country,Date,Time,Impact,Forecast,Previous';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

/** The id of the demonstration event of an indicator that is nearest to now. */
function findEventId(garita: Garita, sourceTitle: string): Promise<string> {
  return garita.server.runSql(
    `SELECT e.id FROM economic_events e JOIN indicators i ON i.id = e.indicator_id
     WHERE i.source_title = '${sourceTitle}'
     ORDER BY abs(extract(epoch FROM e.datetime_utc - now())) LIMIT 1`,
  );
}

function createEventVisitor(pathPrefix: string, sourceTitle: string) {
  return async (page: Page, garita: Garita) =>
    page.goto(pathPrefix + (await findEventId(garita, sourceTitle)));
}

async function uploadCalendar(page: Page, lines: string[]) {
  const buffer = Buffer.from([CSV_HEADER, ...lines].join('\n'));
  await page
    .getByLabel('Archivo de la semana')
    .setInputFiles({ name: 'semana.csv', mimeType: 'text/csv', buffer });
  await pressButton(page, 'Ver vista previa');
}

const calendarScenes: Scene[] = [
  { name: 'week' },
  { name: 'week-madrid', timeZone: 'Europe/Madrid' },
  { name: 'focused-event', prepare: createEventVisitor('/calendar?eventId=', 'Retail Sales m/m') },
  {
    name: 'cancelled-and-tentative',
    prepare: createEventVisitor('/calendar?eventId=', 'Business Inventories m/m'),
  },
  {
    name: 'next-week',
    settings: { calendarFilter: { minImportance: 2, countries: ['US', 'PR', 'EU'] } },
    prepare: async (page: Page) => {
      await pressButton(page, /^Semana siguiente/);
      await page.getByText('PMI manufacturero ISM').waitFor();
      await pressButton(page, /^jueves/);
    },
  },
  { name: 'importance-filter', prepare: (page: Page) => pressButton(page, /^Importancia$/) },
  { name: 'country-filter', prepare: (page: Page) => pressButton(page, 'Todos los países') },
  { name: 'empty-filter', settings: { calendarFilter: { minImportance: 3, countries: ['BR'] } } },
  { name: 'empty-week', prepare: (page: Page) => pressButton(page, 'Semana anterior') },
  {
    name: 'loading',
    isLoading: true,
    beforeLoad: (page: Page, garita: Garita) => stallRequests(page, garita, '/calendar'),
  },
  {
    name: 'error',
    beforeLoad: (page: Page, garita: Garita) => failRequests(page, garita, '/calendar'),
  },
  {
    name: 'offline',
    prepare: async (page: Page) => {
      await page
        .getByRole('button', { name: /, Importancia / })
        .first()
        .waitFor();
      await setOffline(page, true);
    },
  },
].map((scene) => ({ path: '/calendar', ...scene }));

const eventScenes: Scene[] = [
  { name: 'event-released', prepare: createEventVisitor('/events/', 'Retail Sales m/m') },
  {
    name: 'event-history',
    async prepare(page, garita) {
      await createEventVisitor('/events/', 'Non-Farm Employment Change')(page, garita);
      await page.getByText('Lo ocurrido antes no anticipa').scrollIntoViewIfNeeded();
    },
  },
  { name: 'event-upcoming', prepare: createEventVisitor('/events/', 'CPI m/m') },
  {
    name: 'event-tentative',
    prepare: createEventVisitor('/events/', 'Puerto Rico Oversight Board Meeting'),
  },
  { name: 'event-cancelled', prepare: createEventVisitor('/events/', 'Business Inventories m/m') },
  {
    name: 'event-loading',
    path: '/events/unknown',
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/calendar'),
  },
  { name: 'event-missing', path: '/events/unknown' },
  {
    name: 'event-error',
    path: '/events/unknown',
    beforeLoad: (page, garita) => failRequests(page, garita, '/calendar'),
  },
  {
    name: 'event-offline',
    async prepare(page, garita) {
      await createEventVisitor('/events/', 'CPI m/m')(page, garita);
      await page.getByText('Qué significa').waitFor();
      await setOffline(page, true);
    },
  },
  { name: 'next-event-banner', path: '/' },
  { name: 'calculator-warning', path: '/calculator' },
];

const consoleScenes: Scene[] = [
  { name: 'console-releases', consolePath: '/console/releases' },
  {
    name: 'console-release-confirmation',
    consolePath: '/console',
    async prepare(page, garita) {
      await createEventVisitor('/console/releases/', 'CPI m/m')(page, garita);
      await page.getByLabel('Actual: IPC mensual').fill('4');
      await page.getByLabel('Actual: IPC anual').fill('2,9');
      await page.keyboard.press('Enter');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'console-events', consolePath: '/console/economic-event/list' },
  { name: 'console-new-event', consolePath: '/console/economic-event/create' },
  {
    name: 'console-event',
    consolePath: '/console',
    prepare: createEventVisitor('/console/economic-event/edit/', 'CPI m/m'),
  },
  {
    name: 'console-import-preview',
    consolePath: '/console/calendar-import',
    prepare: (page) =>
      uploadCalendar(page, [
        'Bank Holiday,JPY,07-12-2021,12:00am,Holiday,,',
        'CPI m/m,USD,07-13-2021,12:30pm,High,0.5%,0.6%',
        'German Truck Toll m/m,EUR,07-14-2021,6:00am,Low,,0.4%',
      ]),
  },
  {
    name: 'console-import-errors',
    consolePath: '/console/calendar-import',
    prepare: (page) =>
      uploadCalendar(page, [
        'CPI m/m,USD,07-13-2021,tarde,High,0.5%,0.6%',
        'PPI m/m,USD,07-14-2021,12:30pm,Alto,,',
      ]),
  },
  { name: 'console-indicators', consolePath: '/console/indicator/list' },
  {
    name: 'console-indicator',
    consolePath: '/console/indicator/list',
    prepare: (page) => page.getByRole('table').getByRole('link').first().click(),
  },
];

export const scenes = [...calendarScenes, ...eventScenes, ...consoleScenes];
