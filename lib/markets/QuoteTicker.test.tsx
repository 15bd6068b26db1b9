import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { lightColors } from '@/lib/theme/colors';
import { renderApp } from '@/lib/testing/render-app';

import { QuoteTicker } from './QuoteTicker';
import { buildQuote, createMarketServer } from './testing/market-data';
import { useQuotesSync } from './use-quotes-sync';

const MINUTE_MS = 60_000;

function buildTick(symbol: string, price: string) {
  const asOf = new Date(Date.now() + 1000).toISOString();
  return { type: 'quotes' as const, quotes: [{ symbol, price, changePct: '1.05', asOf }] };
}

async function renderTicker(server = createMarketServer()) {
  const onParentRender = jest.fn();
  const onTickerRender = jest.fn();
  function Home() {
    useQuotesSync();
    onParentRender();
    return (
      <Profiler id="ticker" onRender={onTickerRender}>
        <QuoteTicker />
      </Profiler>
    );
  }
  await renderApp(<Home />, { server });
  await screen.findByRole('button', { name: 'BTCUSD, sin precio' });
  return { server, onParentRender, onTickerRender };
}

it('shows each price at its own precision with its direction', async () => {
  await renderTicker();

  expect(screen.getByRole('button', { name: 'XAUUSD, 2,684.30, sube 0.82%' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'EURUSD, 1.0342, baja 0.21%' })).toBeVisible();
});

it('greys a quote and shows its age after 15 minutes', async () => {
  await renderTicker();

  await act(() => jest.advanceTimersByTime(14 * MINUTE_MS));
  expect(screen.getByText('2,684.30')).toHaveStyle({ color: lightColors.textPrimary });

  await act(() => jest.advanceTimersByTime(2 * MINUTE_MS));
  expect(screen.getByText('2,684.30')).toHaveStyle({ color: lightColors.textTertiary });
  expect(screen.getByRole('button', { name: /^XAUUSD, 2,684.30, hace 1\d min$/ })).toBeVisible();
});

it('opens the chart of the tapped symbol', async () => {
  await renderTicker();

  fireEvent.press(screen.getByRole('button', { name: /^EURUSD/ }));

  expect(screen).toHavePathnameWithParams('/chart?symbol=EURUSD');
});

it('shows a tick without a request and without re-rendering its parent', async () => {
  const { server, onParentRender } = await renderTicker();
  onParentRender.mockClear();

  await act(() => server.sendUpdate(buildTick('XAUUSD', '2690.5')));

  expect(await screen.findByText('2,690.50')).toBeVisible();
  expect(onParentRender).not.toHaveBeenCalled();
  expect(server.getRequests('get', '/markets/quotes')).toHaveLength(1);
});

it('does not re-render for a tick of a symbol that it does not show', async () => {
  const { server, onTickerRender } = await renderTicker(
    createMarketServer([buildQuote(), buildQuote({ symbol: 'USDJPY' })]),
  );
  onTickerRender.mockClear();

  await act(async () => {
    server.sendUpdate(buildTick('USDJPY', '157'));
    await jest.advanceTimersByTimeAsync(100);
  });

  expect(onTickerRender).not.toHaveBeenCalled();
});

it('refetches when the first quote of a symbol arrives', async () => {
  const quotes = [buildQuote()];
  const { server } = await renderTicker(createMarketServer(quotes));
  quotes.push(buildQuote({ symbol: 'BTCUSD', price: '94210.4', priceDecimals: 0 }));

  await act(() => server.sendUpdate(buildTick('BTCUSD', '94210.4')));

  expect(await screen.findByText('94,210')).toBeVisible();
});
