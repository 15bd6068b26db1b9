import fc from 'fast-check';

import { calculateSparklinePoints } from './Sparkline';

it('centres a constant series', () => {
  expect(calculateSparklinePoints([3, 3], 40, 20).map(({ y }) => y)).toEqual([10, 10]);
});

it('draws a higher value nearer the top', () => {
  const [low, high] = calculateSparklinePoints([1, 2], 40, 20);

  expect(high.y).toBeLessThan(low.y);
});

it('keeps every point inside the box', () => {
  fc.assert(
    fc.property(fc.array(fc.integer(), { minLength: 2 }), (values) =>
      calculateSparklinePoints(values, 40, 20).every(
        ({ x, y }) => x > 0 && x < 40 && y > 0 && y < 20,
      ),
    ),
    { seed: 1 },
  );
});
