import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button } from '@/lib/components/Button';
import { Icon } from '@/lib/components/Icon';
import { ListGroup } from '@/lib/components/ListGroup';
import { navigateBack } from '@/lib/components/navigate-back';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { Text } from '@/lib/components/Text';
import { formatLongDate } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { Entitlement } from './entitlement';
import { findSubscriptionStore, getExpiryLabel, getPlanName } from './entitlement-labels';

/** What the Paywall shows to a member, after a purchase or a restore or on arrival. */
export function PurchaseSuccess({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useLingui();
  const styles = useStyles();
  const store = findSubscriptionStore(entitlement);
  const title = t`Ya eres Premium`;

  // The plans are replaced without a navigation, which a screen reader would not announce.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <ScrollScreen
      footer={<Button label={t`Continuar`} onPress={navigateBack} />}
      contentStyle={styles.content}
    >
      <View style={styles.hero}>
        <Animated.View entering={ZoomIn.duration(280)} style={styles.checkCircle}>
          <Icon name="check" size={36} color="onPrimary" />
        </Animated.View>
        <Text role="heading" variant="screenTitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {t`Los análisis, el curso, la mentoría y la comunidad ya están abiertos para ti.`}
        </Text>
      </View>
      <ListGroup>
        <SummaryRow label={t`Plan`} value={getPlanName(entitlement)} />
        {entitlement.expiresAt ? (
          <SummaryRow
            label={getExpiryLabel(entitlement)}
            value={formatLongDate(entitlement.expiresAt)}
          />
        ) : null}
        {store && <SummaryRow label={t`Se administra en`} value={store.name} />}
      </ListGroup>
    </ScrollScreen>
  );
}

function SummaryRow({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text color="textTertiary">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { justifyContent: 'center', gap: spacing.xxxl },
  hero: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  checkCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
