import { selectionAsync } from 'expo-haptics';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/lib/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  /** Scale while pressed. Wide rows look better near 1. */
  pressedScale?: number;
  haptic?: boolean;
}

/** The base of every control: a button that shrinks and dims while pressed. */
export function PressableScale({
  style,
  pressedScale = 0.97,
  haptic = true,
  disabled,
  onPress,
  ...props
}: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      style={[style, animatedStyle]}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      onPress={(event) => {
        if (haptic) {
          // A device without a vibration motor rejects, which must not affect the press.
          selectionAsync().catch(() => {});
        }
        onPress?.(event);
      }}
    />
  );
}
