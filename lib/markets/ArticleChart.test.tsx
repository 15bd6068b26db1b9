import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { postMessageToPage } from '@/lib/testing/FakeWebView';
import { renderApp } from '@/lib/testing/render-app';

import { ArticleChart } from './ArticleChart';
import type { ChartLevel } from './chart/chart-messages';
import { readChartParameters, sendPageMessage } from './testing/chart-page';
import { createMarketServer } from './testing/market-data';

const LEVELS: ChartLevel[] = [
  { label: 'Demanda', kind: 'support', price: '2655', upperPrice: '2662.50' },
];

function renderChart(symbol = 'XAUUSD') {
  const element = <ArticleChart articleId="analysis" symbol={symbol} levels={LEVELS} />;
  return renderApp(element, { server: createMarketServer() });
}

it('keeps the levels out of the public address', async () => {
  await renderChart();

  expect(await readChartParameters()).toEqual({
    symbol: 'XAUUSD',
    timeframe: '1h',
    theme: 'light',
    fontScale: expect.any(String),
    layout: 'compact',
    hourCycle: 'h12',
  });
});

it('posts the levels each time the page loads', async () => {
  await renderChart();

  await sendPageMessage({ type: 'ready' });
  await sendPageMessage({ type: 'ready' });

  const expectedMessage = JSON.stringify({ type: 'setLevels', levels: LEVELS });
  expect(postMessageToPage.mock.calls).toEqual([[expectedMessage], [expectedMessage]]);
});

it('lists the levels as text while offline', async () => {
  const { server } = await renderChart();

  await act(() => server.setOffline(true));

  expect(await screen.findByText('2,655 a 2,662.50')).toBeVisible();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

it('opens the full chart with the article', async () => {
  await renderChart();

  fireEvent.press(screen.getByRole('button', { name: 'Ampliar el gráfico' }));

  expect(screen).toHavePathnameWithParams('/chart?symbol=XAUUSD&articleId=analysis');
});

it('renders nothing for a symbol that is not an instrument', async () => {
  await renderChart('SPX');

  await waitFor(() => expect(screen.queryByTestId('web-view')).toBeNull());
  expect(screen.queryByRole('button')).toBeNull();
});
