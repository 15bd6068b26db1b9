import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { formatTimeAgo } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';

import { FluidSparkline } from './FluidSparkline';
import { GOLD_SYMBOL } from './instruments-query';
import { isQuoteStale } from './quote-age';
import { formatPrice, getChangeColor, MISSING_PRICE } from './quote-format';
import { useQuoteQuery } from './quotes-query';

/** The content of the chart tile in Tools: gold's sparkline and price. */
export function ChartTilePreview() {
  const now = useCurrentTime();
  const { data: quote } = useQuoteQuery(GOLD_SYMBOL);
  const isLive = quote && !isQuoteStale(quote, now);

  return (
    <View style={styles.preview}>
      <View style={styles.figure}>
        <FluidSparkline
          values={quote?.sparkline ?? []}
          height={44}
          color={isLive ? getChangeColor(quote.changePct) : 'textTertiary'}
        />
      </View>
      <Text
        variant="headline"
        color={isLive ? 'textPrimary' : 'textTertiary'}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {quote ? formatPrice(quote) : MISSING_PRICE}
      </Text>
      <Text variant="caption" color="textTertiary">
        {quote && !isLive ? `${GOLD_SYMBOL} · ${formatTimeAgo(quote.asOf, now)}` : GOLD_SYMBOL}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1 },
  figure: { flexGrow: 1, justifyContent: 'center' },
});
