import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing, textStyles } from '@/lib/theme/tokens';

const DOT_DELAYS_MS = [0, 150, 300];

const dotAnimation = {
  animationName: { to: { opacity: 0.25 } },
  animationDuration: '450ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function TypingIndicator() {
  const { t } = useLingui();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t`Escribiendo la respuesta`} style={styles.row}>
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !isMotionReduced && { ...dotAnimation, animationDelay }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    height: textStyles.body.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.textTertiary },
}));
