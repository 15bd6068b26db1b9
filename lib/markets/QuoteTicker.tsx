import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Fragment, memo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ChangeLabel } from '@/lib/components/ChangeLabel';
import { PressableScale } from '@/lib/components/PressableScale';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { Text } from '@/lib/components/Text';
import { formatTimeAgo } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { FluidSparkline } from './FluidSparkline';
import { isQuoteStale } from './quote-age';
import { describeQuote, formatPrice, getChangeColor, MISSING_PRICE } from './quote-format';
import { useQuoteQuery, type MarketQuote } from './quotes-query';

const TICKER_SYMBOLS = ['XAUUSD', 'EURUSD', 'BTCUSD'];
const MIN_CELL_WIDTH = 76;

/** Each cell subscribes to its own symbol. The strip scrolls only when large text overflows it. */
export const QuoteTicker = memo(function QuoteTicker() {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.ticker}
      contentContainerStyle={styles.cells}
    >
      {TICKER_SYMBOLS.map((symbol, index) => (
        <Fragment key={symbol}>
          {index > 0 && <View style={styles.divider} />}
          <TickerCell symbol={symbol} />
        </Fragment>
      ))}
    </ScrollView>
  );
});

function TickerCell({ symbol }: { symbol: string }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const now = useCurrentTime();
  const { data: quote, isPending } = useQuoteQuery(symbol);

  return (
    <PressableScale
      aria-label={`${symbol}, ${isPending ? t`cargando` : describeQuote(quote, now)}`}
      accessibilityHint={t`Abre el gráfico`}
      onPress={() => router.push({ pathname: '/chart', params: { symbol } })}
      style={[styles.cell, { minWidth: MIN_CELL_WIDTH * fontScale }]}
    >
      <Text variant="overline" color="textTertiary">
        {symbol}
      </Text>
      {isPending ? (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="80%" height={16} />
          <Skeleton width="55%" height={12} />
        </SkeletonGroup>
      ) : (
        <TickerFigures quote={quote} now={now} />
      )}
    </PressableScale>
  );
}

function TickerFigures({ quote, now }: { quote: MarketQuote | null | undefined; now: Date }) {
  const { t } = useLingui();
  const styles = useStyles();
  const isLive = quote && !isQuoteStale(quote, now);

  return (
    <>
      <Text variant="figure" color={isLive ? 'textPrimary' : 'textTertiary'} tabular>
        {quote ? formatPrice(quote) : MISSING_PRICE}
      </Text>
      {isLive ? (
        <View style={styles.change}>
          <ChangeLabel changePct={quote.changePct} />
          <FluidSparkline
            values={quote.sparkline}
            height={14}
            color={getChangeColor(quote.changePct)}
            style={styles.sparkline}
          />
        </View>
      ) : (
        <Text variant="caption" color="textTertiary">
          {quote ? formatTimeAgo(quote.asOf, now) : t`Sin precio`}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ticker: { flexGrow: 0, flexShrink: 0 },
  cells: { flexGrow: 1, gap: spacing.md, paddingHorizontal: GUTTER },
  cell: { flex: 1 },
  divider: { width: 1, backgroundColor: colors.divider },
  skeleton: { gap: spacing.xs, paddingVertical: spacing.xs },
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sparkline: { flex: 1, maxWidth: 48 },
}));
