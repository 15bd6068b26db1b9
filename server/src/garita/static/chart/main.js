import { listenToApp, postToApp } from './app-bridge.js';
import { CandleFeed } from './candle-feed.js';
import { ChartView } from './chart-view.js';
import { subscribeToUpdates } from './market-api.js';
import { fontFamily, formatPrice, initialTimeframe, symbol } from './page-options.js';
import { drawReleaseLinks, selectReleases } from './release-menu.js';

const plot = document.getElementById('plot');
const container = document.getElementById('chart');
const chartName = container.getAttribute('aria-label');
const legendValues = document.querySelectorAll('#legend dd');
const timeframeButtons = document.querySelectorAll('#timeframes button');

let feed;
let view;
let selectedCandle;

function drawLegend() {
  const candle = selectedCandle ?? feed.candles.at(-1);
  for (const element of legendValues) {
    element.textContent = candle ? formatPrice(candle[element.dataset.price]) : '';
  }
}

/** Draws the feed once `load` resolves, unless the timeframe has changed meanwhile. */
async function drawAfter(load) {
  const loadingFeed = feed;
  try {
    await load;
  } catch (error) {
    console.warn(error);
    // Candles that are already drawn stay; the next quote or scroll loads again.
    if (feed === loadingFeed && feed.candles.length === 0) plot.dataset.state = 'error';
    return;
  }
  if (feed !== loadingFeed) return;
  view.drawFeed(feed);
  drawReleaseLinks(feed.releases);
  drawLegend();
  plot.dataset.state = feed.candles.length > 0 ? 'ready' : 'empty';
}

function showTimeframe(timeframe) {
  feed = new CandleFeed(symbol, timeframe);
  plot.dataset.state = 'loading';
  view.reset(timeframe);
  selectReleases([]);
  drawReleaseLinks([]);
  drawLegend();
  for (const button of timeframeButtons) {
    button.setAttribute('aria-pressed', String(button.value === timeframe));
  }
  drawAfter(feed.loadLatest());
}

function applyQuote(quote) {
  if (feed.applyQuote(quote)) {
    view.drawLastCandle(feed.candles.at(-1));
    drawLegend();
  } else {
    drawAfter(feed.loadLatest());
  }
}

function handleAppMessage(message) {
  if (message.type === 'setTimeframe') {
    showTimeframe(message.timeframe);
  } else if (message.type === 'setLevels') {
    view.levels.setLevels(message.levels);
    container.setAttribute('aria-label', `${chartName}. ${view.levels.description}`);
  }
}

function startChart() {
  view = new ChartView(container, {
    onApproachOldest: () => feed.hasOlderCandles && drawAfter(feed.loadOlder()),
    onSelectCandle: (candle) => {
      selectedCandle = candle;
      drawLegend();
    },
    onTap: selectReleases,
  });
  showTimeframe(initialTimeframe);
  subscribeToUpdates(symbol, { onQuote: applyQuote, onStale: () => drawAfter(feed.loadLatest()) });

  for (const button of timeframeButtons) {
    button.addEventListener('click', () => {
      showTimeframe(button.value);
      postToApp({ type: 'timeframeChanged', timeframe: button.value });
    });
  }
  document.getElementById('retry').addEventListener('click', () => showTimeframe(feed.timeframe));

  listenToApp(handleAppMessage);
  postToApp({ type: 'ready' });
}

// A canvas is not redrawn when a font arrives, so the chart waits for its weights.
Promise.allSettled(
  [500, 700].map((weight) => document.fonts.load(`${weight} 12px ${fontFamily}`)),
).then(startChart);
