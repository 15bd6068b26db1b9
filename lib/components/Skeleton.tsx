import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A placeholder block. By default it stands for one line of text. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, style]}
    />
  );
}

const pulseAnimation = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses its Skeletons together and announces them once as loading. */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { t } = useLingui();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t`Cargando`}
      style={[{ gap: spacing.md }, style, !isMotionReduced && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}
