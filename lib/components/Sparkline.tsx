import Svg, { Polyline } from 'react-native-svg';

import type { NumberInput } from '@/lib/format/numbers';
import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';

const STROKE_WIDTH = 1.5;

interface SparklineProps {
  values: readonly NumberInput[];
  width: number;
  height: number;
  /** Defaults to the direction from the first value to the last. */
  color?: ColorName;
}

/** Scales `values` into the box, inset so that the stroke is not clipped. */
export function calculateSparklinePoints(values: number[], width: number, height: number) {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return values.map((value, index) => {
    const heightRatio = range === 0 ? 0.5 : (value - minimum) / range;
    return {
      x: STROKE_WIDTH + (index / (values.length - 1)) * (width - 2 * STROKE_WIDTH),
      y: STROKE_WIDTH + (1 - heightRatio) * (height - 2 * STROKE_WIDTH),
    };
  });
}

export function Sparkline({ values, width, height, color }: SparklineProps) {
  const { colors } = useTheme();
  if (values.length < 2) {
    return null;
  }
  const trendColor = Number(values.at(-1)) >= Number(values[0]) ? 'positive' : 'negative';
  const points = calculateSparklinePoints(values.map(Number), width, height);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Polyline
        points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
        fill="none"
        stroke={colors[color ?? trendColor]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
