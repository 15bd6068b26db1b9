import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import type { Schemas } from '../lib/api/api-types';
import { setOffline } from './support/network';
import { setUpGarita } from './support/set-up-garita';
import { waitUntil } from './support/wait-until';

const HOUR_MS = 3_600_000;
// A week long past, which the demonstration data leaves empty.
const PAST_WEEK_TIME = new Date('2021-07-14T15:00:00Z');
const PAST_WEEK_CSV = [
  'Title;Country;Date;Time;Impact;Forecast;Previous',
  'Bank Holiday;JPY;12/07/2021;0:00;Holiday;;',
  'CPI m/m;USD;13/07/2021;12:30;High;0,5%;0,6%',
  'Trade Balance;JPY;14/07/2021;23:50;Low;-1,94T;-1,93T',
].join('\r\n');

const garita = setUpGarita();

function getRow(page: Page, name: RegExp) {
  return page.getByRole('button', { name });
}

async function findUpcomingEvent(title: string) {
  const range = new URLSearchParams({
    startTime: new Date().toISOString(),
    endTime: new Date(Date.now() + HOUR_MS).toISOString(),
  });
  const { items } = await garita.requestApi<Schemas['CalendarEventList']>(
    'GET',
    `/calendar/events?${range}`,
  );
  const event = items.find((item) => item.title === title);
  assert.ok(event, `the seed has no upcoming event titled ${title}`);
  return event;
}

function openPastWeek(timeZone: string) {
  return garita.openApp({
    path: '/calendar',
    timeZone,
    beforeLoad: (page) => page.clock.setFixedTime(PAST_WEEK_TIME),
  });
}

test('acceptance check 10: after one visit to Home, the calendar opens offline', async () => {
  const page = await garita.openApp();
  await getRow(page, /^Próximo evento/).waitFor();

  await setOffline(page, true);
  await page.reload();
  await page.getByRole('tab', { name: 'Calendario' }).click();

  await page
    .getByText(/Sin conexión · actualizado/)
    .filter({ visible: true })
    .last()
    .waitFor();
  await getRow(page, /, Importancia (alta|media|baja)/)
    .first()
    .click();
  await page.getByRole('heading', { name: 'Qué significa' }).waitFor();
});

test('a week imported in the console shows in the zones of San Juan and Madrid', async () => {
  const editorPage = await garita.openConsole('/console/calendar-import');
  await editorPage.getByLabel('Archivo de la semana').setInputFiles({
    name: 'semana.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(PAST_WEEK_CSV),
  });
  await editorPage.getByRole('button', { name: 'Ver vista previa' }).click();
  await editorPage.getByRole('button', { name: 'Importar' }).click();
  await editorPage.getByText('Semana importada. Nuevos: 3.').waitFor();

  const sanJuan = await openPastWeek('America/Puerto_Rico');
  await getRow(sanJuan, /^IPC mensual, Estados Unidos, 8:30\sa\.\sm\..*Consenso 0\.5%/).waitFor();
  await getRow(sanJuan, /^Balanza comercial, Japón, 7:50\sp\.\sm\./).waitFor();

  const madrid = await openPastWeek('Europe/Madrid');
  await getRow(madrid, /^IPC mensual, Estados Unidos, 2:30\sp\.\sm\./).waitFor();
  await getRow(madrid, /^Balanza comercial, Japón, 1:50\sa\.\sm\./).waitFor();
  await getRow(madrid, /^Feriado bancario, Japón, Todo el día/).waitFor();
});

test('an actual typed in the console reaches a Calendar served by another API process', async () => {
  const event = await findUpcomingEvent('IPC mensual');
  const readerApiUrl = await garita.server.startApiProcess();
  const requestOrigins = new Set<string>();
  const page = await garita.openApp({
    path: `/calendar?eventId=${event.id}`,
    async beforeLoad(newPage) {
      newPage.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
      await newPage.addInitScript((apiUrl) => {
        globalThis.garitaApiUrl = apiUrl;
      }, readerApiUrl);
    },
  });
  await getRow(page, /^IPC mensual, Estados Unidos/).waitFor();

  const editorPage = await garita.openConsole(`/console/releases/${event.id}`);
  await editorPage.keyboard.type('0,4');
  await editorPage.keyboard.press('Enter');

  await getRow(page, /^IPC mensual.*Actual 0\.4%, Por encima del consenso/).waitFor();
  assert.equal(requestOrigins.has(garita.apiUrl), false);
});

test('a link with eventId scrolls to an event of another week that the filter hides', async () => {
  const eventId = await garita.server.runSql(
    `SELECT e.id FROM economic_events e JOIN indicators i ON i.id = e.indicator_id
     WHERE i.source_title = 'Puerto Rico Auto Sales y/y'`,
  );
  const page = await garita.openApp({
    path: `/calendar?eventId=${eventId}`,
    settings: { calendarFilter: { minImportance: 3, countries: ['US'] } },
  });

  const row = getRow(page, /^Ventas de autos, Puerto Rico/);
  const tabBar = await page.getByRole('tablist').boundingBox();
  await waitUntil('the row is above the tab bar', async () => {
    const box = await row.boundingBox();
    return box && tabBar && box.y > 0 && box.y + box.height <= tabBar.y;
  });
});

test('the day strip follows the scrolled list', async () => {
  const page = await garita.openApp({ path: '/calendar' });
  await getRow(page, /^Semana siguiente/).click();
  await getRow(page, /^PMI manufacturero ISM/).hover();

  await page.mouse.wheel(0, 5000);

  await page
    .getByRole('button', { name: /^(jueves|viernes) \d/ })
    .and(page.locator('[aria-selected=true]'))
    .waitFor();
});
