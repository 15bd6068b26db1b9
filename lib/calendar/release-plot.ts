import type { CalendarEvent } from './calendar-event';
import { splitFigure } from './event-labels';

export interface ReleasePoint {
  event: CalendarEvent;
  /** From 0 for the lowest plotted value to 1 for the highest. */
  actualLevel: number;
  consensusLevel?: number;
}

/** Returns undefined unless every actual is a number in one unit. */
export function plotReleases(releases: CalendarEvent[]): ReleasePoint[] | undefined {
  const unit = splitFigure(releases[0]?.actual ?? null)?.unit;
  function parseValue(text: string | null): number {
    const figure = splitFigure(text);
    return figure && figure.unit === unit ? Number(figure.number) : NaN;
  }

  const actuals = releases.map((event) => parseValue(event.actual));
  if (actuals.some(Number.isNaN)) {
    return undefined;
  }
  const consensuses = releases.map((event) => parseValue(event.consensus)).filter(Number.isFinite);
  const lowest = Math.min(...actuals, ...consensuses);
  const span = Math.max(...actuals, ...consensuses) - lowest;
  const getLevel = (value: number) => (span === 0 ? 0.5 : (value - lowest) / span);

  return releases.map((event) => {
    const consensus = parseValue(event.consensus);
    return {
      event,
      actualLevel: getLevel(parseValue(event.actual)),
      consensusLevel: Number.isNaN(consensus) ? undefined : getLevel(consensus),
    };
  });
}
