import { fetchCandlePage, fetchReleases } from './market-api.js';

/** The loaded candles and releases of one symbol and timeframe, oldest first. */
export class CandleFeed {
  candles = [];
  releases = [];
  #olderCursor = null;
  #queue = Promise.resolve();
  #pendingLoads = new Map();

  constructor(symbol, timeframe) {
    this.symbol = symbol;
    this.timeframe = timeframe;
  }

  get hasOlderCandles() {
    return this.#olderCursor !== null;
  }

  /** Replaces the newest candles, and keeps the older ones unless that would leave a gap. */
  loadLatest() {
    return this.#enqueueLoad('latest', async () => {
      const page = await this.#fetchPage(null);
      const pageStart = page.candles[0]?.startTime;
      const overlapIndex = this.candles.findIndex((candle) => candle.startTime === pageStart);
      const keptCandles = this.candles.slice(0, Math.max(overlapIndex, 0));
      if (keptCandles.length === 0) this.#olderCursor = page.olderCursor;
      this.candles = [...keptCandles, ...page.candles];
      this.releases = [...this.releases.filter(({ time }) => time < pageStart), ...page.releases];
    });
  }

  loadOlder() {
    return this.#enqueueLoad('older', async () => {
      if (!this.hasOlderCandles) return;
      const page = await this.#fetchPage(this.#olderCursor);
      const pageEnd = page.candles.at(-1)?.endTime ?? 0;
      this.#olderCursor = page.olderCursor;
      this.candles = [...page.candles, ...this.candles];
      this.releases = [...page.releases, ...this.releases.filter(({ time }) => time >= pageEnd)];
    });
  }

  /** Moves the last candle. Returns false if the quote opens a new one, which the server builds. */
  applyQuote({ time, price }) {
    const candle = this.candles.at(-1);
    if (!candle || time >= candle.endTime) return false;
    if (time >= candle.startTime) {
      candle.high = Math.max(candle.high, price);
      candle.low = Math.min(candle.low, price);
      candle.close = price;
    }
    return true;
  }

  async #fetchPage(cursor) {
    const page = await fetchCandlePage(this.symbol, this.timeframe, cursor);
    const releases = page.candles.length
      ? await fetchReleases(this.symbol, page.candles[0].startTime, page.candles.at(-1).endTime)
      : [];
    return { ...page, releases };
  }

  /** Runs loads one at a time. A load that is already pending under `name` is shared. */
  #enqueueLoad(name, load) {
    if (!this.#pendingLoads.has(name)) {
      this.#queue = this.#queue.then(load, load).finally(() => this.#pendingLoads.delete(name));
      this.#pendingLoads.set(name, this.#queue);
    }
    return this.#pendingLoads.get(name);
  }
}
