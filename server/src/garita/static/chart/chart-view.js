import { LevelsPrimitive } from './levels.js';
import {
  colors,
  fontFamily,
  fontScale,
  formatPrice,
  hourCycle,
  isCompact,
  priceDecimals,
} from './page-options.js';
import { ReleaseMarkers } from './release-markers.js';
import { TimeAxis } from './time-axis.js';

const { CandlestickSeries, createChart, CrosshairMode } = window.LightweightCharts;

const PRELOAD_CANDLE_COUNT = 50;

// In an article the chart is a live picture: every gesture scrolls the article.
const CHART_OPTIONS = {
  autoSize: true,
  handleScroll: !isCompact,
  handleScale: !isCompact,
  layout: {
    background: { color: colors.background },
    textColor: colors.text,
    fontFamily,
    fontSize: Math.round(11 * fontScale),
    // The page's footer holds the attribution and its link.
    attributionLogo: false,
  },
  localization: { locale: 'es-PR', priceFormatter: formatPrice },
  grid: {
    vertLines: { visible: false },
    horzLines: { visible: !isCompact, color: colors.divider },
  },
  crosshair: {
    mode: isCompact ? CrosshairMode.Hidden : CrosshairMode.Normal,
    vertLine: { color: colors.text, labelBackgroundColor: colors.neutral },
    horzLine: { color: colors.text, labelBackgroundColor: colors.neutral },
  },
  rightPriceScale: {
    visible: !isCompact,
    borderVisible: false,
    entireTextOnly: true,
    // The top margin holds a level's label, and the bottom one the release markers.
    scaleMargins: isCompact ? { top: 0.1, bottom: 0.16 } : { top: 0.07, bottom: 0.12 * fontScale },
  },
  timeScale: {
    visible: !isCompact,
    borderVisible: false,
    timeVisible: true,
    barSpacing: 7,
    rightOffset: 3,
  },
};

const SERIES_OPTIONS = {
  upColor: colors.positive,
  downColor: colors.negative,
  wickUpColor: colors.positive,
  wickDownColor: colors.negative,
  borderVisible: false,
  priceLineVisible: !isCompact,
  priceFormat: { type: 'price', precision: priceDecimals, minMove: 1 / 10 ** priceDecimals },
};

export class ChartView {
  levels = new LevelsPrimitive();
  #chart;
  #series;
  #markers;
  #timeAxis;
  #plotTimes = [];

  constructor(container, { onApproachOldest, onSelectCandle, onTap }) {
    this.#chart = createChart(container, CHART_OPTIONS);
    this.#series = this.#chart.addSeries(CandlestickSeries, SERIES_OPTIONS);
    this.#series.attachPrimitive(this.levels);
    this.#markers = new ReleaseMarkers(this.#chart);

    this.#chart.timeScale().subscribeVisibleLogicalRangeChange((range) => {
      if (range && range.from < PRELOAD_CANDLE_COUNT) onApproachOldest();
    });
    this.#chart.subscribeCrosshairMove(({ seriesData }) =>
      onSelectCandle(seriesData.get(this.#series)),
    );
    this.#chart.subscribeClick(({ point }) =>
      onTap(point ? this.#markers.findReleasesAt(point) : []),
    );
  }

  /** Empties the chart and prepares its axes for `timeframe`. */
  reset(timeframe) {
    const timeAxis = new TimeAxis(timeframe, hourCycle);
    this.#timeAxis = timeAxis;
    this.drawFeed({ candles: [], releases: [] });
    this.#chart.applyOptions({
      localization: { timeFormatter: (time) => timeAxis.formatLabel(time) },
      timeScale: { tickMarkFormatter: (time, type) => timeAxis.formatTick(time, type) },
      rightPriceScale: { autoScale: true },
    });
    this.#chart.timeScale().resetTimeScale();
  }

  drawFeed({ candles, releases }) {
    this.#plotTimes = this.#timeAxis.assignPlotTimes(candles);
    this.#series.setData(candles.map((candle, index) => toBar(candle, this.#plotTimes[index])));
    this.#markers.setReleases(releases, candles, this.#plotTimes);
  }

  drawLastCandle(candle) {
    this.#series.update(toBar(candle, this.#plotTimes.at(-1)));
  }
}

function toBar({ open, high, low, close }, time) {
  return { time, open, high, low, close };
}
