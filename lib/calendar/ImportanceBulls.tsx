import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/lib/theme/theme';

import { IMPORTANCE_LEVELS } from './calendar-filter';

const BULL_SIZE = 16;
const BULL_GAP = 1.5;
const TOTAL_WIDTH = 3 * BULL_SIZE + 2 * BULL_GAP;
// A bull's head from the front: two horns over a tapering muzzle.
const BULL_PATH =
  'M1 1.8c.3 2 1.5 2.9 3.6 2.9h6.8c2.1 0 3.3-.9 3.6-2.9 1.2 3-.2 5.2-3 5.8l-1.3 5.6c-.2.9-.9 1.5-1.8 1.5H7.1c-.9 0-1.6-.6-1.8-1.5L4 7.6C1.2 7-.2 4.8 1 1.8z';

/** One to three bulls. Decorative: the element around it says the importance. */
export function ImportanceBulls({ importance, size = 14 }: { importance: number; size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={(size * TOTAL_WIDTH) / BULL_SIZE}
      height={size}
      viewBox={`0 0 ${TOTAL_WIDTH} ${BULL_SIZE}`}
    >
      {IMPORTANCE_LEVELS.map((level) => (
        <Path
          key={level}
          d={BULL_PATH}
          transform={`translate(${(level - 1) * (BULL_SIZE + BULL_GAP)} 0)`}
          fill={level <= importance ? colors.textPrimary : colors.outlineVariant}
        />
      ))}
    </Svg>
  );
}
