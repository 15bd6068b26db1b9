import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSession } from '@/lib/account/use-session';
import { useIsOnline } from '@/lib/api/use-is-online';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { Icon } from '@/lib/components/Icon';
import { Logo } from '@/lib/components/Logo';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { useOpenExternalUrl } from '@/lib/components/use-open-external-url';
import { formatLongDate } from '@/lib/format/dates';
import { useServices } from '@/lib/services/ServicesProvider';
import { useTheme } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';

import { findSubscriptionStore, getExpiryLabel, getPlanName } from './entitlement-labels';
import { useEntitlementQuery } from './entitlement-query';
import { OutcomeNotice } from './OutcomeNotice';
import { useBillingActions } from './use-billing-actions';
import { usePremiumAccess } from './use-premium-access';

const LOGO_SIZE = 36;

/** Profile's view of the subscription: its status, the store's page, and restore. */
export function SubscriptionSection() {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { billing } = useServices();
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const openExternalUrl = useOpenExternalUrl();
  const { data: entitlement } = useEntitlementQuery();
  const { restorePurchases, runningAction, outcome } = useBillingActions();
  const store = entitlement && findSubscriptionStore(entitlement);
  const storeName = store?.name;

  return (
    <View style={styles.section}>
      <ListGroup title={t`Suscripción`}>
        <StatusRow />
        {store && storeName ? (
          <ListRow
            role="link"
            icon="credit-card"
            title={t`Administrar en ${storeName}`}
            trailing={<Icon name="external-link" size={18} color="textTertiary" />}
            onPress={() => void openExternalUrl(store.subscriptionsUrl)}
          />
        ) : null}
        {isSignedIn && billing.store && (
          <ListRow
            icon="refresh-cw"
            title={t`Restaurar compras`}
            trailing={runningAction ? <ActivityIndicator color={colors.textTertiary} /> : null}
            disabled={!isOnline || runningAction !== null}
            onPress={restorePurchases}
          />
        )}
      </ListGroup>
      {isSignedIn && <OutcomeNotice outcome={outcome} />}
    </View>
  );
}

function StatusRow() {
  const { t } = useLingui();
  const { data: entitlement, isLoading, isError, refetch } = useEntitlementQuery();
  const isPremium = usePremiumAccess();

  if (isLoading) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="45%" />
        <Skeleton width="70%" height={12} />
      </SkeletonGroup>
    );
  }
  if (isError && !entitlement) {
    return (
      <ListRow
        icon="alert-circle"
        title={t`No pudimos cargar tu suscripción`}
        subtitle={t`Toca para reintentar`}
        trailing={null}
        onPress={() => void refetch()}
      />
    );
  }

  const logo = <Logo premium size={LOGO_SIZE} />;
  const expiryDate = entitlement?.expiresAt ? formatLongDate(entitlement.expiresAt) : null;
  if (isPremium && entitlement) {
    return (
      <ListRow
        leading={logo}
        title={getPlanName(entitlement)}
        subtitle={`${getExpiryLabel(entitlement)} ${expiryDate}`}
        onPress={() => router.navigate('/premium')}
      />
    );
  }
  return (
    <ListRow
      leading={logo}
      title={expiryDate ? t`Vuelve a Premium` : t`Hazte Premium`}
      subtitle={expiryDate ? t`Venció el ${expiryDate}` : t`Análisis, curso, mentoría y comunidad`}
      onPress={() => router.navigate('/paywall')}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  skeleton: { gap: spacing.sm, padding: spacing.lg },
});
