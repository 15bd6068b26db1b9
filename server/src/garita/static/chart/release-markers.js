import { colors, fontScale } from './page-options.js';

const { createSeriesMarkers, LineSeries } = window.LightweightCharts;

const TAP_RADIUS = 22;
const MIN_CANDLES_BETWEEN_LABELS = 6 * fontScale;
const LANE_VALUE = 0;

// Markers attach to a series. An invisible, constant one gives them a lane below the candles.
const LANE_OPTIONS = {
  priceScaleId: 'releases',
  lineVisible: false,
  lastValueVisible: false,
  priceLineVisible: false,
  crosshairMarkerVisible: false,
  autoscaleInfoProvider: () => ({
    priceRange: { minValue: LANE_VALUE, maxValue: LANE_VALUE + 1 },
    margins: { above: 0, below: 22 * fontScale },
  }),
};

/** One marker under each candle that contains releases. */
export class ReleaseMarkers {
  #timeScale;
  #lane;
  #plugin;
  #groups = [];

  constructor(chart) {
    this.#timeScale = chart.timeScale();
    this.#lane = chart.addSeries(LineSeries, LANE_OPTIONS);
    this.#lane.priceScale().applyOptions({ scaleMargins: { top: 0, bottom: 0 } });
    this.#plugin = createSeriesMarkers(this.#lane, [], { autoScale: false });
  }

  setReleases(releases, candles, plotTimes) {
    this.#groups = candles
      .map((candle, index) => ({
        index,
        releases: releases.filter(({ time }) => candle.startTime <= time && time < candle.endTime),
      }))
      .filter((group) => group.releases.length > 0);

    const markers = this.#groups.map((group, groupIndex) => {
      const nextIndex = this.#groups[groupIndex + 1]?.index ?? Infinity;
      return {
        time: plotTimes[group.index],
        position: 'inBar',
        shape: 'circle',
        color: colors.neutral,
        text: nextIndex - group.index >= MIN_CANDLES_BETWEEN_LABELS ? getLabel(group.releases) : '',
      };
    });
    this.#lane.setData(markers.map(({ time }) => ({ time, value: LANE_VALUE })));
    this.#plugin.setMarkers(markers);
  }

  /** Returns the releases of every marker within TAP_RADIUS of `point`. */
  findReleasesAt(point) {
    const laneY = this.#lane.priceToCoordinate(LANE_VALUE);
    if (laneY === null || Math.abs(point.y - laneY) > TAP_RADIUS) return [];
    return this.#groups
      .filter(
        ({ index }) => Math.abs(point.x - this.#timeScale.logicalToCoordinate(index)) <= TAP_RADIUS,
      )
      .flatMap((group) => group.releases);
  }
}

function getLabel(releases) {
  const labels = [...new Set(releases.map((release) => release.label))];
  return labels.length > 1 ? `${labels[0]} +${labels.length - 1}` : labels[0];
}
