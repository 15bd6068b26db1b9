import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  findGoldAnalysis,
  findInflationEvent,
  getChartFrame,
  stubApiResponse,
  stubReleases,
  tapLastMarker,
  waitForCandles,
} from './support/chart';
import { failRequests, setOffline } from './support/network';
import { setUpGarita } from './support/set-up-garita';
import { waitUntil } from './support/wait-until';

const garita = setUpGarita();

const HOUR_MS = 3_600_000;

const readClose = (page) => getChartFrame(page).locator('[data-price="close"]').textContent();

test('the ticker moves with the feed and opens the chart of a symbol', async () => {
  const page = await garita.openApp();
  const cell = page.getByRole('button', { name: /^BTCUSD, \d/ });
  const firstLabel = await cell.getAttribute('aria-label');
  await waitUntil('a tick', async () => (await cell.getAttribute('aria-label')) !== firstLabel);

  await cell.click();

  await getChartFrame(page).getByRole('img', { name: 'Gráfico de velas de Bitcoin' }).waitFor();
});

test('the last candle follows the quotes', async () => {
  const page = await garita.openApp({ path: '/chart?symbol=BTCUSD' });
  await waitForCandles(page);
  const firstClose = await readClose(page);

  await waitUntil('the close changes', async () => (await readClose(page)) !== firstClose);
});

test('the picker changes the symbol and keeps the timeframe', async () => {
  const page = await garita.openApp({ path: '/chart' });
  await waitForCandles(page);
  await getChartFrame(page).getByRole('button', { name: '4 horas' }).click();

  await page.getByRole('button', { name: 'Instrumento: XAUUSD' }).click();
  await page.getByRole('radio', { name: /USDMXN/ }).click();

  await getChartFrame(page)
    .getByRole('img', { name: /peso mexicano/ })
    .waitFor();
  await getChartFrame(page).getByRole('button', { name: '4 horas', pressed: true }).waitFor();
});

test('the timeframe survives a reload of the chart page', async () => {
  const page = await garita.openApp({ path: '/chart' });
  await waitForCandles(page);
  const chartFrame = getChartFrame(page);
  await chartFrame.getByRole('button', { name: '4 horas' }).click();

  const reload = page.waitForEvent('framenavigated');
  await chartFrame.locator('body').evaluate(() => location.reload());
  await reload;

  await chartFrame.getByRole('button', { name: '4 horas', pressed: true }).waitFor();
});

test('dragging into the past loads older candles', async () => {
  const page = await garita.openApp({ path: '/chart', beforeLoad: limitCandlePages });
  await waitForCandles(page);
  const olderRequest = page.waitForRequest(/\/markets\/candles.*endTime=/);

  await page.mouse.move(20, 500);
  await page.mouse.down();
  await page.mouse.move(300, 500, { steps: 10 });

  await olderRequest;
});

function limitCandlePages(page) {
  return page.route(/\/markets\/candles/, (route) =>
    route.continue({ url: `${route.request().url()}&limit=110` }),
  );
}

test("an analysis's levels are drawn in the article and on the full chart", async () => {
  const article = await findGoldAnalysis(garita);
  const levelName = new RegExp(article.levels[0]!.label);
  const page = await garita.openApp({ path: `/articles/${article.id}` });
  await getChartFrame(page).getByRole('img', { name: levelName }).waitFor();

  await page.getByRole('button', { name: 'Ampliar el gráfico' }).click();

  await getChartFrame(page).getByRole('button', { name: '1 hora' }).waitFor();
  await getChartFrame(page).getByRole('img', { name: levelName }).waitFor();
});

test("a release marker opens its event, which shows gold's six reactions", async () => {
  const event = await findInflationEvent(garita);
  const page = await garita.openApp({
    path: '/chart',
    beforeLoad: (page) => stubReleases(page, [{ eventId: event.id, title: event.title }]),
  });

  await tapLastMarker(page);

  await page.waitForURL(`**/events/${event.id}`);
  await page
    .getByRole('button', { name: /Oro: (sube|baja|sin cambio)/ })
    .nth(5)
    .waitFor();
});

test('a marked release opens from its screen reader link', async () => {
  const event = await findInflationEvent(garita);
  const page = await garita.openApp({
    path: '/chart',
    beforeLoad: (page) => stubReleases(page, [{ eventId: event.id, title: event.title }]),
  });

  await getChartFrame(page).getByRole('link', { name: event.title }).press('Enter');

  await page.waitForURL(`**/events/${event.id}`);
});

test('simultaneous releases are listed, with markup in a title kept as text', async () => {
  const event = await findInflationEvent(garita);
  const title = '<img src=x onerror="throw 1">';
  const releases = [
    { eventId: crypto.randomUUID(), title: 'Otro dato' },
    { eventId: event.id, title },
  ];
  const page = await garita.openApp({
    path: '/chart',
    beforeLoad: (page) => stubReleases(page, releases),
  });

  await tapLastMarker(page);
  await getChartFrame(page).getByRole('button', { name: title }).click();

  await page.waitForURL(`**/events/${event.id}`);
});

test('candles in the hour that repeats when clocks go back keep their own positions', async () => {
  const page = await garita.openApp({ timeZone: 'America/New_York', path: '/chart' });
  await waitForCandles(page);
  const firstStartTime = Date.parse('2024-11-03T04:00:00Z');
  const candles = [0, 1, 2, 3].map((index) => ({ startTime: firstStartTime + index * HOUR_MS }));

  const labels = await getChartFrame(page)
    .locator('body')
    .evaluate(
      async (_body, { moduleUrl, candles }) => {
        const { TimeAxis } = await import(moduleUrl);
        const axis = new TimeAxis('1h', 'h23');
        return [...new Set(axis.assignPlotTimes(candles))].map((time) => axis.formatLabel(time));
      },
      { moduleUrl: `${garita.apiUrl}/static/chart/time-axis.js`, candles },
    );

  assert.deepEqual(
    labels.map((label) => label.slice(-5)),
    ['00:00', '01:00', '01:00', '02:00'],
  );
});

test('a timeframe without candles says so', async () => {
  const page = await garita.openApp({
    path: '/chart',
    beforeLoad: (page) =>
      stubApiResponse(page, '/markets/candles', { items: [], nextCursor: null }),
  });

  await getChartFrame(page).getByText('Aún no hay velas de XAUUSD').waitFor();
});

test('the chart recovers from a server error', async () => {
  const page = await garita.openApp({
    path: '/chart',
    beforeLoad: async (page) => {
      await failRequests(page, garita, '/updates/stream');
      await failRequests(page, garita, '/markets/candles');
    },
  });
  const retryButton = getChartFrame(page).getByRole('button', { name: 'Reintentar' });
  await retryButton.waitFor();
  await page.route(/\/markets\/candles/, (route) => route.continue());

  await retryButton.click();

  await waitForCandles(page);
});

test('offline, the chart shows an empty state until the connection returns', async () => {
  const page = await garita.openApp({ path: '/chart' });
  await waitForCandles(page);

  await setOffline(page, true);
  await page.getByText('El gráfico necesita conexión').waitFor();

  await setOffline(page, false);
  await waitForCandles(page);
});

test('an editor imports MetaTrader history in the console', async () => {
  const page = await garita.openConsole('/console/candle-import');
  const history = '2019.03.12,15:00,10,12,9,11,5\n2019.03.12,16:00,11,15,11,14,5\n';
  await page.getByLabel('Archivo de MetaTrader').setInputFiles({
    name: 'XAUUSD60.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(history),
  });

  await page.getByRole('button', { name: 'Importar' }).click();

  await page.getByText('2 velas importadas').waitFor();
});
