import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { HeroNumber } from '@/lib/components/HeroNumber';
import { Text } from '@/lib/components/Text';
import { useIosLiveRegion } from '@/lib/components/use-ios-live-region';
import { formatNumber, formatUsd } from '@/lib/format/numbers';
import { GUTTER, spacing, textStyles } from '@/lib/theme/tokens';

import type { LotSizeResult } from './lot-size';

const EN_SPACE = '\u2002';

/** Keeps one height for the lots and for the refusal, so that no field moves while it is typed in. */
export function PositionSize({ result }: { result: LotSizeResult | null }) {
  const { t } = useLingui();
  const lots = result?.status === 'ok' ? result.lots : null;
  const minimumLoss = result?.status === 'insufficient_risk' && formatUsd(result.minimumLoss);
  const lotsText = formatNumber(lots ?? 0, 2);
  const refusal = t`Riesgo insuficiente para 0.01 lotes`;
  const lotsAnnouncement = lots ? t`Tamaño de la posición: ${lotsText} lotes` : undefined;
  useIosLiveRegion(minimumLoss ? refusal : lotsAnnouncement);

  return (
    <View accessible aria-live="polite" style={styles.container}>
      <Text variant="overline" color="textTertiary">
        {t`Tamaño de la posición`}
      </Text>
      {minimumLoss ? (
        <View style={styles.refusal}>
          <Text variant="rowTitle" color="negative">
            {refusal}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t`La posición mínima arriesga ${minimumLoss}.`}
          </Text>
        </View>
      ) : (
        <HeroNumber
          value={lotsText}
          unit={EN_SPACE + t`lotes`}
          color={lots ? 'textPrimary' : 'textTertiary'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  refusal: { minHeight: textStyles.display.lineHeight, justifyContent: 'center', gap: spacing.xxs },
});
