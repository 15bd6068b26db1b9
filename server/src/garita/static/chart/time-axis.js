// The library lays out its axis in UTC. Candles are plotted at their local wall-clock time, so that
// day and month marks fall on local midnight, and labels are formatted from the real instant.

const { TickMarkType } = window.LightweightCharts;

const LOCALE = 'es-PR';
const HALF_DAY_MS = 12 * 60 * 60 * 1000;
const DAY_SECONDS = 24 * 60 * 60;
const DATE_TIMEFRAMES = ['1d', '1w'];

export class TimeAxis {
  #instantsByPlotTime = new Map();
  #hasDatesOnly;
  #tickFormats;
  #labelFormat;

  constructor(timeframe, hourCycle) {
    this.#hasDatesOnly = DATE_TIMEFRAMES.includes(timeframe);
    const timeZone = this.#hasDatesOnly ? 'UTC' : undefined;
    const createFormat = (options) => new Intl.DateTimeFormat(LOCALE, { timeZone, ...options });
    const clock = { hour: 'numeric', minute: '2-digit', hourCycle };
    const date = { day: 'numeric', month: 'short' };
    this.#tickFormats = {
      [TickMarkType.Year]: createFormat({ year: 'numeric' }),
      [TickMarkType.Month]: createFormat({ month: 'short' }),
      [TickMarkType.DayOfMonth]: createFormat(date),
      [TickMarkType.Time]: createFormat(clock),
      [TickMarkType.TimeWithSeconds]: createFormat(clock),
    };
    this.#labelFormat = createFormat({
      ...date,
      weekday: 'short',
      year: 'numeric',
      ...(!this.#hasDatesOnly && clock),
    });
  }

  /** Returns each candle's position on the axis, in strictly ascending epoch seconds. */
  assignPlotTimes(candles) {
    let previousPlotTime = -Infinity;
    return candles.map(({ startTime }) => {
      // A trading day starts at 17:00 in New York and is named after the following date.
      const instant = this.#hasDatesOnly ? startTime + HALF_DAY_MS : startTime;
      // When clocks go back an hour repeats, and the library requires unique ascending times.
      previousPlotTime = Math.max(this.#getWallClockSeconds(instant), previousPlotTime + 1);
      this.#instantsByPlotTime.set(previousPlotTime, instant);
      return previousPlotTime;
    });
  }

  formatTick(plotTime, tickMarkType) {
    return this.#tickFormats[tickMarkType].format(this.#instantsByPlotTime.get(plotTime));
  }

  formatLabel(plotTime) {
    return this.#labelFormat.format(this.#instantsByPlotTime.get(plotTime));
  }

  #getWallClockSeconds(instant) {
    const seconds = instant / 1000;
    if (this.#hasDatesOnly) return seconds - (seconds % DAY_SECONDS);
    return seconds - new Date(instant).getTimezoneOffset() * 60;
  }
}
