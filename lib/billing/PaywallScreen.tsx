import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '@/lib/api/use-is-online';
import { Button } from '@/lib/components/Button';
import { Logo } from '@/lib/components/Logo';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { PremiumMark } from '@/lib/components/PremiumMark';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';
import { Text } from '@/lib/components/Text';
import type { PlanId } from '@/lib/services/billing/billing-service';
import { spacing } from '@/lib/theme/tokens';

import { BenefitList } from './BenefitList';
import { useEntitlementQuery } from './entitlement-query';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanPicker } from './PlanPicker';
import { usePlansQuery } from './plans-query';
import { PlansPlaceholder } from './PlansPlaceholder';
import { PurchaseSuccess } from './PurchaseSuccess';
import { RenewalTerms } from './RenewalTerms';
import { useBillingActions } from './use-billing-actions';
import { usePremiumAccess } from './use-premium-access';

// In a shorter window the benefits would push the prices out of view, so they go after them.
const MIN_FULL_LAYOUT_HEIGHT = 760;

export function PaywallScreen() {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const isPremium = usePremiumAccess();
  const { data: entitlement } = useEntitlementQuery();
  const plansQuery = usePlansQuery();
  const { purchasePlan, restorePurchases, runningAction, outcome } = useBillingActions();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;

  if (isPremium && entitlement) {
    return <PurchaseSuccess entitlement={entitlement} />;
  }

  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isStoreDisabled = !isOnline || !selectedPlan;

  const header = (
    <>
      <StackHeader
        dismissIcon="close"
        actions={
          <Button
            compact
            variant="neutral"
            label={t`Restaurar`}
            loading={runningAction === 'restore'}
            disabled={!isOnline || plansQuery.data?.length === 0 || runningAction === 'purchase'}
            onPress={restorePurchases}
          />
        }
      />
      <OfflineBanner />
    </>
  );
  const footer = (
    <>
      <OutcomeNotice outcome={outcome} />
      <Button
        label={t`Suscribirme`}
        loading={runningAction === 'purchase'}
        disabled={isStoreDisabled || runningAction === 'restore'}
        onPress={() => selectedPlan && purchasePlan(selectedPlan.id)}
      />
      <RenewalTerms plan={selectedPlan} />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer} contentStyle={styles.content}>
      <View style={styles.heading}>
        {isCompact ? <PremiumMark locked={false} /> : <Logo premium size={52} />}
        <Text role="heading" variant={isCompact ? 'headline' : 'screenTitle'}>
          {t`Aprende a operar con acompañamiento`}
        </Text>
      </View>
      {!isCompact && <BenefitList />}
      {selectedPlan ? (
        <PlanPicker
          plans={plans}
          selectedPlanId={selectedPlan.id}
          disabled={!isOnline || runningAction !== null}
          onSelect={setSelectedPlanId}
        />
      ) : (
        <PlansPlaceholder query={plansQuery} />
      )}
      {isCompact && <BenefitList />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  heading: { gap: spacing.md },
});
