import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useIsOnline } from '@/lib/api/use-is-online';
import { Button } from '@/lib/components/Button';
import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { QuestionQuota } from './assistant-queries';

export function LimitNotice({ quota }: { quota: QuestionQuota }) {
  const { t } = useLingui();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { limit, premiumLimit, isPremium } = quota;

  return (
    <View style={styles.card}>
      <Text role="alert" variant="rowTitle">{t`Usaste tus ${limit} preguntas de hoy`}</Text>
      <Text variant="caption" color="textSecondary">
        {isPremium
          ? t`Vuelve mañana. Se renuevan a medianoche, hora de Puerto Rico.`
          : t`Se renuevan a medianoche, hora de Puerto Rico. Con Premium tienes ${premiumLimit} al día.`}
      </Text>
      {!isPremium && (
        <Button
          compact
          label={t`Ver planes Premium`}
          disabled={!isOnline}
          onPress={() => router.push('/paywall')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.premiumContainer,
  },
  button: { marginTop: spacing.sm },
}));
