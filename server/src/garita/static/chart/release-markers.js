import { colors } from './page-options.js';

const TAP_RADIUS = 22;
// The library draws a marker's dot and text in about this many pixels above the candle's high.
const MARKER_HEIGHT = 32;
const MIN_CANDLES_BETWEEN_LABELS = 8;

/** One marker above each candle that contains releases. */
export class ReleaseMarkers {
  #chart;
  #series;
  #plugin;
  #groups = [];

  constructor(chart, series) {
    this.#chart = chart;
    this.#series = series;
    this.#plugin = window.LightweightCharts.createSeriesMarkers(series);
  }

  setReleases(releases, candles, plotTimes) {
    this.#groups = candles
      .map((candle, index) => ({
        candle,
        index,
        releases: releases.filter(({ time }) => candle.startTime <= time && time < candle.endTime),
      }))
      .filter((group) => group.releases.length > 0);

    this.#plugin.setMarkers(
      this.#groups.map((group, groupIndex) => {
        const nextIndex = this.#groups[groupIndex + 1]?.index ?? Infinity;
        const hasLabelSpace = nextIndex - group.index >= MIN_CANDLES_BETWEEN_LABELS;
        return {
          time: plotTimes[group.index],
          position: 'aboveBar',
          shape: 'circle',
          color: colors.neutral,
          text: hasLabelSpace ? getLabel(group.releases) : '',
        };
      }),
    );
  }

  /** Returns the releases of the marker nearest to `point`, if one is within a thumb's reach. */
  findReleasesAt(point) {
    const timeScale = this.#chart.timeScale();
    const [nearest] = this.#groups
      .map(({ candle, index, releases }) => ({
        releases,
        distance: Math.hypot(
          point.x - timeScale.logicalToCoordinate(index),
          point.y - (this.#series.priceToCoordinate(candle.high) - MARKER_HEIGHT / 2),
        ),
      }))
      .sort((first, second) => first.distance - second.distance);
    return nearest?.distance <= TAP_RADIUS ? nearest.releases : [];
  }
}

function getLabel([firstRelease, ...otherReleases]) {
  return otherReleases.length
    ? `${firstRelease.label} +${otherReleases.length}`
    : firstRelease.label;
}
