import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { useLegalPages } from '@/lib/account/use-legal-pages';
import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import type { BillingPlan } from '@/lib/services/billing/billing-service';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';

// This text is pinned below the plans, which it would push off a small screen at full scale.
const MAX_FONT_SCALE = 1.3;

/** The disclosure and the links that both stores require beside a purchase button. */
export function RenewalTerms({ plan }: { plan: BillingPlan | undefined }) {
  const { t } = useLingui();
  const { openTerms, openPrivacy } = useLegalPages();
  const price = plan?.displayPrice;

  return (
    <View>
      {price ? (
        <Text
          variant="footnote"
          color="textTertiary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {plan.id === 'yearly'
            ? t`Se renueva por ${price} al año hasta que canceles en la tienda.`
            : t`Se renueva por ${price} al mes hasta que canceles en la tienda.`}
        </Text>
      ) : null}
      <View style={styles.links}>
        <LegalLink label={t`Términos`} onPress={openTerms} />
        <LegalLink label={t`Privacidad`} onPress={openPrivacy} />
      </View>
    </View>
  );
}

function LegalLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <PressableScale role="link" onPress={() => onPress()} style={styles.link}>
      <Text
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.linkLabel}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
  linkLabel: { textDecorationLine: 'underline' },
});
