import type { Page } from 'playwright-core';

import type { Schemas } from '../../lib/api/api-types';
import type { Garita } from './garita';

// Offsets from the bottom right corner of the candles' pane to the last candle's marker.
const LAST_MARKER_OFFSET = { x: 25, y: 22 };

/** The chart on the top screen of the stack. */
export function getChartFrame(page: Page) {
  return page.locator('iframe[title^="Gráfico de"]').filter({ visible: true }).contentFrame();
}

export async function waitForCandles(page: Page): Promise<void> {
  await getChartFrame(page).locator('#plot[data-state="ready"]').waitFor();
}

export async function tapLastMarker(page: Page): Promise<void> {
  await waitForCandles(page);
  const pane = getChartFrame(page).locator('canvas').nth(1);
  await pane.hover();
  const box = await pane.boundingBox();
  if (!box) {
    throw new Error('The chart has no visible pane');
  }
  await pane.click({
    position: { x: box.width - LAST_MARKER_OFFSET.x, y: box.height - LAST_MARKER_OFFSET.y },
  });
}

export async function stubApiResponse(page: Page, path: string, json: object): Promise<void> {
  await page.route(
    (url) => url.pathname === path,
    (route) => route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

/** Marks only `releases` on the chart, all in the candle of a minute ago. */
export function stubReleases(page: Page, releases: { eventId: string; title: string }[]) {
  const datetimeUtc = new Date(Date.now() - 60_000).toISOString();
  const items = releases.map((item) => ({ ...item, datetimeUtc, label: 'IPC', currency: 'USD' }));
  return stubApiResponse(page, '/markets/releases', { items });
}

/** The seed's next US inflation release, which has six earlier ones. */
export async function findInflationEvent(garita: Garita): Promise<Schemas['CalendarEvent']> {
  const query = new URLSearchParams({
    startTime: new Date().toISOString(),
    endTime: new Date(Date.now() + 86_400_000).toISOString(),
  });
  const { items } = await garita.requestApi<{ items: Schemas['CalendarEvent'][] }>(
    'GET',
    `/calendar/events?${query}`,
  );
  const event = items.find(({ type, country }) => type === 'CPI' && country === 'US');
  if (!event) {
    throw new Error('The seed has no upcoming US CPI event');
  }
  return event;
}

/** The seed's newest free gold analysis that has levels. */
export async function findGoldAnalysis(garita: Garita): Promise<Schemas['ArticleDetail']> {
  const { items } = await garita.requestApi<{ items: Schemas['ArticlePreview'][] }>(
    'GET',
    '/articles?kind=technical',
  );
  for (const { id } of items) {
    const article = await garita.requestApi<Schemas['ArticleDetail']>('GET', `/articles/${id}`);
    if (article.symbols[0] === 'XAUUSD' && article.levels.length > 0) {
      return article;
    }
  }
  throw new Error('The seed has no free XAUUSD analysis with levels');
}
