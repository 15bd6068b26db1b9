import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Icon } from '@/lib/components/Icon';
import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { useHasLargeText } from '@/lib/components/use-has-large-text';
import type { BillingPlan, PlanId } from '@/lib/services/billing/billing-service';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { calculateYearlySavingsPercent } from './yearly-savings';

export const PLAN_CARD_HEIGHT = 66;

interface PlanPickerProps {
  plans: BillingPlan[];
  selectedPlanId: PlanId;
  disabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedPlanId, disabled, onSelect }: PlanPickerProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const isPriceInline = !useHasLargeText();
  const savingsPercent = calculateYearlySavingsPercent(plans);

  return (
    <View role="radiogroup" aria-label={t`Plan`} style={styles.group}>
      {plans.map(({ id, displayPrice }) => {
        const isSelected = id === selectedPlanId;
        const isYearly = id === 'yearly';
        const hasSavings = isYearly && savingsPercent > 0;
        return (
          <PressableScale
            key={id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            pressedScale={0.99}
            onPress={() => onSelect(id)}
            style={styles.card}
          >
            <View style={[styles.outline, isSelected && styles.selectedOutline]} />
            <Icon
              name={isSelected ? 'check-circle' : 'circle'}
              color={isSelected ? 'positive' : 'outline'}
            />
            <View style={[styles.details, isPriceInline && styles.inlineDetails]}>
              <View style={isPriceInline && styles.inlineNames}>
                <Text variant="rowTitle">{isYearly ? t`Anual` : t`Mensual`}</Text>
                <Text variant="caption" color={hasSavings ? 'positive' : 'textTertiary'}>
                  {hasSavings ? t`Ahorras ${savingsPercent}%` : t`Cancela cuando quieras`}
                </Text>
              </View>
              <View style={isPriceInline && styles.inlinePrice}>
                <Text variant="sectionTitle">{displayPrice}</Text>
                <Text variant="footnote" color="textTertiary">
                  {isYearly ? t`al año` : t`al mes`}
                </Text>
              </View>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.md },
  card: {
    minHeight: PLAN_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // A layer of its own, so that the thicker border of the selection does not move the content.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.button,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedOutline: { borderWidth: 2, borderColor: colors.positive },
  details: { flex: 1, columnGap: spacing.md, rowGap: spacing.xs },
  inlineDetails: { flexDirection: 'row', alignItems: 'center' },
  inlineNames: { flex: 1 },
  inlinePrice: { maxWidth: '60%', alignItems: 'flex-end' },
}));
