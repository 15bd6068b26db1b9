import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/lib/components/Icon';
import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';

export function openPaywall(): void {
  router.navigate('/paywall');
}

export function PremiumLock() {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <PressableScale pressedScale={0.99} onPress={openPaywall} style={styles.card}>
      <View style={styles.badge}>
        <Icon name="lock" color="premium" />
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle">{t`Sigue leyendo con Premium`}</Text>
        <Text variant="caption" color="textSecondary">
          {t`Todos los análisis completos, el curso de forex y la mentoría semanal.`}
        </Text>
      </View>
      <Icon name="chevron-right" color="premium" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.premiumContainer,
  },
  badge: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
