import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';

const TICK_STEP = 2.5;
const TICK_VALUES = Array.from({ length: 100 / TICK_STEP + 1 }, (_, index) => index * TICK_STEP);
const DEGREES_PER_POINT = 1.8;
const NEEDLE_ANIMATION = { duration: 900, easing: Easing.out(Easing.cubic) };
// The dial is drawn around the origin in a square of 200 units; the view shows its upper half.
const VIEW_BOX = '-100 -100 200 200';
const VISIBLE_HEIGHT_RATIO = 0.52;

function getTickColor(tickValue: number): ColorName {
  if (tickValue < 45) return 'negative';
  return tickValue <= 55 ? 'outline' : 'positive';
}

/** A half dial from 0 to 100. Without a value it is faded and has no needle. */
export function Gauge({ value, width }: { value?: number; width: number }) {
  const { colors } = useTheme();
  const needleValue = useSharedValue(0);
  // withTiming jumps to the end when the system asks for reduced motion.
  useEffect(() => needleValue.set(withTiming(value ?? 0, NEEDLE_ANIMATION)), [needleValue, value]);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${needleValue.get() * DEGREES_PER_POINT}deg` }],
  }));
  return (
    <View aria-hidden style={{ width, height: width * VISIBLE_HEIGHT_RATIO, overflow: 'hidden' }}>
      <Svg width={width} height={width} viewBox={VIEW_BOX} style={{ position: 'absolute' }}>
        {TICK_VALUES.map((tickValue) => (
          <Line
            key={tickValue}
            x1={-93}
            x2={-79}
            transform={`rotate(${tickValue * DEGREES_PER_POINT})`}
            stroke={colors[getTickColor(tickValue)]}
            strokeWidth={3.2}
            strokeLinecap="round"
            opacity={value !== undefined && tickValue <= value ? 1 : 0.25}
          />
        ))}
      </Svg>
      {value !== undefined && (
        <Animated.View style={[{ position: 'absolute' }, needleStyle]}>
          <Svg width={width} height={width} viewBox={VIEW_BOX}>
            <Line
              x1={-97}
              x2={-72}
              stroke={colors.textPrimary}
              strokeWidth={4.5}
              strokeLinecap="round"
            />
          </Svg>
        </Animated.View>
      )}
    </View>
  );
}
