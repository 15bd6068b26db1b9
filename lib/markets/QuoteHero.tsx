import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { ChangeLabel } from '@/lib/components/ChangeLabel';
import { HeroNumber } from '@/lib/components/HeroNumber';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { Text } from '@/lib/components/Text';
import { formatTimeAgo } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { spacing, textStyles } from '@/lib/theme/tokens';

import { isQuoteStale } from './quote-age';
import { describeQuote, formatPrice } from './quote-format';
import { useQuoteQuery } from './quotes-query';

const SKELETON_HEIGHTS = {
  large: textStyles.display.lineHeight + textStyles.bodyStrong.lineHeight,
  small: textStyles.screenTitle.lineHeight,
};

interface QuoteHeroProps {
  symbol: string;
  /** A large price has its change below it, and a small one beside it. */
  size: 'large' | 'small';
}

export function QuoteHero({ symbol, size }: QuoteHeroProps) {
  const { t } = useLingui();
  const now = useCurrentTime();
  const { data: quote, isPending } = useQuoteQuery(symbol);
  const variant = size === 'large' ? 'bodyStrong' : 'captionStrong';

  if (isPending) {
    return (
      <SkeletonGroup>
        <Skeleton width="55%" height={SKELETON_HEIGHTS[size]} />
      </SkeletonGroup>
    );
  }
  if (!quote) {
    return <Text color="textTertiary">{t`Sin precio en vivo`}</Text>;
  }

  const isStale = isQuoteStale(quote, now);
  const age = formatTimeAgo(quote.asOf, now);
  return (
    <View
      accessible
      aria-label={`${symbol}, ${describeQuote(quote, now)}`}
      style={size === 'small' && styles.inline}
    >
      <HeroNumber
        value={formatPrice(quote)}
        size={size}
        color={isStale ? 'textTertiary' : 'textPrimary'}
        // A pair's pips are in its decimals.
        muteDecimals={quote.assetClass !== 'forex'}
      />
      {isStale ? (
        <Text variant={variant} color="textTertiary">{t`Último precio: ${age}`}</Text>
      ) : (
        <ChangeLabel changePct={quote.changePct} suffix={t`hoy`} variant={variant} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
