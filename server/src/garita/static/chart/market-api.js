// The API calls of the chart. Times become epoch milliseconds and prices numbers, for drawing only.

const REQUEST_TIMEOUT_MS = 15_000;
const RECONNECT_DELAY_MS = 5_000;

async function fetchJson(path, parameters) {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const url = `${path}?${new URLSearchParams(parameters)}`;
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    return await response.json();
  } finally {
    clearTimeout(timeout);
  }
}

/** Returns the newest page of candles, or the page before `cursor`. */
export async function fetchCandlePage(symbol, timeframe, cursor) {
  const parameters = { symbol, timeframe, ...(cursor && { endTime: cursor }) };
  const page = await fetchJson('/markets/candles', parameters);
  const candles = page.items.map((item) => ({
    startTime: Date.parse(item.startTime),
    endTime: Date.parse(item.endTime),
    open: Number(item.open),
    high: Number(item.high),
    low: Number(item.low),
    close: Number(item.close),
  }));
  return { candles, olderCursor: page.nextCursor };
}

export async function fetchReleases(symbol, startTime, endTime) {
  const { items } = await fetchJson('/markets/releases', {
    symbol,
    startTime: new Date(startTime).toISOString(),
    endTime: new Date(endTime).toISOString(),
  });
  return items.map((item) => ({ ...item, time: Date.parse(item.datetimeUtc) }));
}

/**
 * Follows the update stream while the page is visible.
 * `onStale` runs when the stream connects or the calendar changes: loaded data may be outdated.
 */
export function subscribeToUpdates(symbol, { onQuote, onStale }) {
  let source;

  function handleMessage(event) {
    const update = JSON.parse(event.data);
    if (update.type === 'ready' || update.type === 'calendar') onStale();
    const quote = update.type === 'quotes' && update.quotes.find((item) => item.symbol === symbol);
    if (quote) onQuote({ time: Date.parse(quote.asOf), price: Number(quote.price) });
  }

  function resetConnection() {
    source?.close();
    if (document.hidden) return;
    source = new EventSource('/updates/stream');
    source.onmessage = handleMessage;
    source.onerror = () => {
      // EventSource retries a dropped connection itself, but not an error status.
      if (source.readyState === EventSource.CLOSED) setTimeout(resetConnection, RECONNECT_DELAY_MS);
    };
  }

  document.addEventListener('visibilitychange', resetConnection);
  resetConnection();
}
