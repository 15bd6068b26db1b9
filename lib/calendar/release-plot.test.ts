import { plotReleases } from './release-plot';
import { buildReleasedEvent } from './testing/calendar-events';

function plotLevels(...figures: [actual: string | null, consensus: string | null][]) {
  const releases = figures.map(([actual, consensus]) => buildReleasedEvent({ actual, consensus }));
  return plotReleases(releases)?.map((point) => [point.actualLevel, point.consensusLevel]);
}

it('scales actuals and consensus to one range', () => {
  expect(plotLevels(['-100K', '0K'], ['100K', '300K'])).toEqual([
    [0, 0.25],
    [0.5, 1],
  ]);
});

it('centres a flat series that has no consensus', () => {
  expect(plotLevels(['4.5%', null])).toEqual([[0.5, undefined]]);
});

it.each(['1.2B', '3.49|2.4', null])('plots nothing when %s follows millions', (actual) => {
  expect(plotLevels(['950M', null], [actual, null])).toBeUndefined();
});
