import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/event-stream';
import { postMessageToPage } from '@/lib/testing/FakeWebView';
import { renderApp } from '@/lib/testing/render-app';

import { findChartPage, readChartParameters, sendPageMessage } from '../testing/chart-page';
import { buildQuote, createMarketServer } from '../testing/market-data';
import type { MarketQuote } from '../quotes-query';
import { ChartScreen } from './ChartScreen';

const EVENT_ID = '0b0e7b6e-6a53-4a3f-9c53-0d5d2f6f1c11';

function renderChartScreen(initialUrl = '/chart', server = createMarketServer()) {
  return renderApp(<ChartScreen />, { server, route: 'chart', initialUrl });
}

it('shows gold by default', async () => {
  await renderChartScreen();

  expect(await screen.findByLabelText('XAUUSD, 2,684.30, sube 0.82%')).toBeVisible();
  expect(await readChartParameters()).toMatchObject({ symbol: 'XAUUSD', layout: 'full' });
});

it('keeps the timeframe when the symbol changes', async () => {
  await renderChartScreen();
  await sendPageMessage({ type: 'timeframeChanged', timeframe: '4h' });

  fireEvent.press(screen.getByRole('button', { name: 'Instrumento: XAUUSD' }));
  fireEvent.press(await screen.findByRole('radio', { name: /EURUSD/ }));

  expect(await readChartParameters()).toMatchObject({ symbol: 'EURUSD', timeframe: '4h' });
});

it('does not reload the page when the timeframe changes', async () => {
  await renderChartScreen();

  await sendPageMessage({ type: 'timeframeChanged', timeframe: '4h' });

  expect(await readChartParameters()).toMatchObject({ timeframe: '1h' });
});

it('restores the timeframe when the page loads again', async () => {
  await renderChartScreen();
  await sendPageMessage({ type: 'ready' });
  await sendPageMessage({ type: 'timeframeChanged', timeframe: '4h' });

  await sendPageMessage({ type: 'ready' });

  expect(postMessageToPage).toHaveBeenCalledWith('{"type":"setTimeframe","timeframe":"4h"}');
});

it.each([
  [1.15, '1.15'],
  [3, '1.30'],
])('loads the page for a system font scale of %d at %s', async (fontScale, expectedScale) => {
  await renderChartScreen();

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));

  expect(await readChartParameters()).toMatchObject({ fontScale: expectedScale });
});

it('opens the event of a tapped marker', async () => {
  await renderChartScreen();

  await sendPageMessage({ type: 'openEvent', eventId: EVENT_ID });

  expect(screen).toHavePathname(`/events/${EVENT_ID}`);
});

it.each(['not json', 'null', '{"type":"zoom"}', '{"type":"openEvent","eventId":"../profile"}'])(
  'ignores the page message %s',
  async (data) => {
    await renderChartScreen();

    fireEvent(await findChartPage(), 'message', data);

    expect(screen).toHavePathname('/chart');
  },
);

it('shows an empty state offline and the chart again on reconnecting', async () => {
  const { server } = await renderChartScreen();

  await act(() => server.setOffline(true));
  expect(await screen.findByText('El gráfico necesita conexión')).toBeVisible();

  await act(() => server.setOffline(false));
  expect(await findChartPage()).toBeOnTheScreen();
});

it('loads the page again after it fails', async () => {
  await renderChartScreen();
  fireEvent(await findChartPage(), 'error');

  fireEvent.press(screen.getByRole('button', { name: 'Reintentar' }));

  expect(await findChartPage()).toBeOnTheScreen();
});

it('shows an error when the page is not ready before the timeout', async () => {
  await renderChartScreen();

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

  expect(screen.getByText('No pudimos cargar el gráfico')).toBeVisible();
});

it('offers the picker for a symbol that is not an instrument', async () => {
  await renderChartScreen('/chart?symbol=DOGE');

  expect(await screen.findByRole('button', { name: 'Elegir instrumento' })).toBeVisible();
});

it('lists an instrument of an unknown asset class under other markets', async () => {
  const bond = buildQuote({ symbol: 'US10Y', assetClass: 'bond' as MarketQuote['assetClass'] });
  await renderChartScreen('/chart', createMarketServer([buildQuote(), bond]));

  fireEvent.press(screen.getByRole('button', { name: 'Instrumento: XAUUSD' }));

  expect(await screen.findByRole('heading', { name: 'Otros mercados' })).toBeVisible();
});
