import { colors, fontFamily, fontScale, formatPrice } from './page-options.js';

const COLORS_BY_KIND = { support: colors.positive, resistance: colors.negative };
const GUTTER = 20;
const LABEL_HEIGHT = 16 * fontScale;
const ZONE_OPACITY = 0.12;

function formatLevelPrice(price) {
  return formatPrice(price).replace(/\.0+$/, '');
}

/** A series primitive that draws an analysis's levels as dashed lines and its zones as bands. */
export class LevelsPrimitive {
  #levels = [];
  #series;
  #timeScale;
  #requestUpdate;
  #views = [
    this.#createView('bottom', (context, width) => this.#drawShapes(context, width)),
    this.#createView('top', (context, width) => this.#drawLabels(context, width)),
  ];

  setLevels(levels) {
    this.#levels = levels
      .map(({ label, kind, price, upperPrice }) => {
        const prices = upperPrice ? [Number(price), Number(upperPrice)] : [Number(price)];
        return {
          text: `${label} ${prices.map(formatLevelPrice).join(' a ')}`,
          color: COLORS_BY_KIND[kind] ?? colors.neutral,
          lowPrice: Math.min(...prices),
          highPrice: Math.max(...prices),
        };
      })
      .sort((first, second) => second.highPrice - first.highPrice);
    this.#requestUpdate();
  }

  get description() {
    return this.#levels.map((level) => level.text).join('. ');
  }

  attached({ chart, series, requestUpdate }) {
    this.#timeScale = chart.timeScale();
    this.#series = series;
    this.#requestUpdate = requestUpdate;
  }

  paneViews() {
    return this.#views;
  }

  autoscaleInfo() {
    if (this.#levels.length === 0) return null;
    const minValue = Math.min(...this.#levels.map((level) => level.lowPrice));
    return { priceRange: { minValue, maxValue: this.#levels[0].highPrice } };
  }

  #createView(zOrder, draw) {
    const renderer = {
      draw: (target) =>
        target.useMediaCoordinateSpace(({ context, mediaSize }) => draw(context, mediaSize.width)),
    };
    return { zOrder: () => zOrder, renderer: () => renderer };
  }

  #getPositionedLevels() {
    return this.#levels
      .map((level) => ({
        ...level,
        top: this.#series.priceToCoordinate(level.highPrice),
        bottom: this.#series.priceToCoordinate(level.lowPrice),
      }))
      .filter((level) => level.top !== null);
  }

  #drawShapes(context, width) {
    context.setLineDash([3, 3]);
    for (const { color, top, bottom } of this.#getPositionedLevels()) {
      context.fillStyle = color;
      context.strokeStyle = color;
      context.globalAlpha = top === bottom ? 1 : ZONE_OPACITY;
      if (top === bottom) context.stroke(new Path2D(`M0 ${top}H${width}`));
      else context.fillRect(0, top, width, bottom - top);
    }
  }

  #drawLabels(context, width) {
    context.font = `700 ${12 * fontScale}px ${fontFamily}`;
    context.textBaseline = 'middle';
    context.lineJoin = 'round';
    context.lineWidth = 3;
    context.strokeStyle = colors.background;
    let previousY = -Infinity;
    for (const { text, color, top, bottom } of this.#getPositionedLevels()) {
      const fitsInside = bottom - top >= LABEL_HEIGHT;
      const preferredY = fitsInside ? (top + bottom) / 2 : top - LABEL_HEIGHT / 2 - 1;
      const y = Math.max(preferredY, previousY + LABEL_HEIGHT);
      const labelWidth = Math.min(context.measureText(text).width, width - 2 * GUTTER);
      const x = this.#chooseLabelX(labelWidth, y, width);
      context.fillStyle = color;
      context.strokeText(text, x, y, labelWidth);
      context.fillText(text, x, y, labelWidth);
      previousY = y;
    }
  }

  /** Aligns a label left, right or centre: the first where it covers the fewest candles. */
  #chooseLabelX(labelWidth, y, paneWidth) {
    const highPrice = this.#series.coordinateToPrice(y - LABEL_HEIGHT / 2);
    const lowPrice = this.#series.coordinateToPrice(y + LABEL_HEIGHT / 2);
    const candidates = [GUTTER, paneWidth - GUTTER - labelWidth, (paneWidth - labelWidth) / 2];
    const coveredCounts = candidates.map((x) => {
      let coveredCount = 0;
      const lastIndex = this.#timeScale.coordinateToLogical(x + labelWidth);
      for (let index = this.#timeScale.coordinateToLogical(x); index <= lastIndex; index++) {
        const candle = this.#series.dataByIndex(index);
        if (candle && candle.low <= highPrice && candle.high >= lowPrice) coveredCount++;
      }
      return coveredCount;
    });
    return candidates[coveredCounts.indexOf(Math.min(...coveredCounts))];
  }
}
