import type { Page } from 'playwright-core';

import type { Schemas } from '../../lib/api/api-types';
import {
  findGoldAnalysis,
  findInflationEvent,
  getChartFrame,
  stubApiResponse,
  stubReleases,
  tapLastMarker,
  waitForCandles,
} from '../support/chart';
import type { Garita } from '../support/garita';
import { failRequests, setOffline, stallRequests } from '../support/network';
import type { Scene } from '../support/scene';

const STALE_AGE_MS = 2 * 3_600_000;

async function stubStaleQuotes(page: Page, garita: Garita): Promise<void> {
  const { items } = await garita.requestApi<Schemas['MarketQuoteList']>('GET', '/markets/quotes');
  const asOf = new Date(Date.now() - STALE_AGE_MS).toISOString();
  await stallRequests(page, garita, '/updates/stream');
  await stubApiResponse(page, '/markets/quotes', {
    items: items.map((quote) => ({ ...quote, asOf })),
  });
}

async function openAnalysis(page: Page, garita: Garita): Promise<void> {
  await page.goto(`/articles/${(await findGoldAnalysis(garita)).id}`);
  await waitForCandles(page);
}

async function openReactions(page: Page, garita: Garita): Promise<void> {
  await page.goto(`/events/${(await findInflationEvent(garita)).id}`);
  await page.getByText('Lo ocurrido antes no anticipa').scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: 'ticker' },
  { name: 'ticker-stale', beforeLoad: stubStaleQuotes },
  {
    name: 'ticker-loading',
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/markets/quotes'),
  },
  { name: 'tile', path: '/tools' },
  { name: 'reactions', prepare: openReactions },
  { name: 'chart', path: '/chart', prepare: waitForCandles },
  {
    name: 'chart-stale-daily',
    path: '/chart?symbol=EURUSD',
    beforeLoad: stubStaleQuotes,
    prepare: async (page) => {
      await waitForCandles(page);
      await getChartFrame(page).getByRole('button', { name: '1 día' }).click();
      await waitForCandles(page);
    },
  },
  {
    name: 'chart-picker',
    path: '/chart',
    prepare: (page) => page.getByRole('button', { name: 'Instrumento: XAUUSD' }).click(),
  },
  {
    name: 'chart-help',
    path: '/chart',
    prepare: (page) => page.getByRole('button', { name: 'Cómo leer el gráfico' }).click(),
  },
  {
    name: 'chart-releases',
    path: '/chart',
    beforeLoad: (page) =>
      stubReleases(page, [
        { eventId: 'monthly', title: 'IPC mensual' },
        { eventId: 'core', title: 'IPC subyacente mensual' },
      ]),
    prepare: tapLastMarker,
  },
  {
    name: 'chart-loading',
    path: '/chart',
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/'),
  },
  {
    name: 'chart-empty',
    path: '/chart?symbol=USOIL',
    beforeLoad: async (page) => {
      await stubApiResponse(page, '/markets/quotes', { items: [] });
      await stubApiResponse(page, '/markets/candles', { items: [], nextCursor: null });
    },
    prepare: (page) => getChartFrame(page).getByText('Aún no hay velas').waitFor(),
  },
  {
    name: 'chart-error',
    path: '/chart',
    beforeLoad: (page, garita) => failRequests(page, garita, '/markets/candles'),
    prepare: (page) => getChartFrame(page).getByText('Reintentar').waitFor(),
  },
  {
    name: 'chart-offline',
    path: '/chart',
    prepare: async (page) => {
      await waitForCandles(page);
      await setOffline(page, true);
    },
  },
  { name: 'chart-unknown-symbol', path: '/chart?symbol=DOGE' },
  { name: 'article-chart', prepare: openAnalysis },
  {
    name: 'article-chart-offline',
    prepare: async (page, garita) => {
      await openAnalysis(page, garita);
      await setOffline(page, true);
    },
  },
  { name: 'console-quotes', consolePath: '/console/quotes' },
  { name: 'console-candles', consolePath: '/console/candles' },
  { name: 'console-candle-import', consolePath: '/console/candle-import' },
  { name: 'console-candle-removal', consolePath: '/console/candle-removal' },
];
