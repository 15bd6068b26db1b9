import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/lib/components/Logo';
import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { FakeNotification, FakePush } from './FakePush';

const DISPLAY_DURATION_MS = 6000;

/** Stands in for the system's banner of an arriving notification. */
export function PushBanner({ push }: { push: FakePush }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [notification, setNotification] = useState<FakeNotification | null>(null);

  useEffect(() => push.onDelivery(setNotification), [push]);

  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <PressableScale
      aria-label={`Notificación: ${notification.title}`}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
      onPress={() => {
        setNotification(null);
        push.tapNotification(notification);
      }}
    >
      <Logo size={36} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onInverseSurface" numberOfLines={1}>
          {notification.title}
        </Text>
        <Text variant="caption" color="onInverseSurface" numberOfLines={2}>
          {notification.body}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  texts: { flex: 1 },
}));
