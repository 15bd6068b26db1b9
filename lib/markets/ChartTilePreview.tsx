import { Icon } from '@/lib/components/Icon';
import { TileFigure } from '@/lib/components/TileFigure';
import { formatTimeAgo } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';

import { FluidSparkline } from './FluidSparkline';
import { GOLD_SYMBOL } from './instruments-query';
import { isQuoteStale } from './quote-age';
import { formatPrice, getChangeColor } from './quote-format';
import { useQuoteQuery } from './quotes-query';

/** The content of the chart tile in Tools: gold's sparkline and price. */
export function ChartTilePreview() {
  const now = useCurrentTime();
  const { data: quote } = useQuoteQuery(GOLD_SYMBOL);
  if (!quote) {
    const picture = <Icon name="activity" size={28} color="textTertiary" />;
    return <TileFigure picture={picture} caption={GOLD_SYMBOL} />;
  }

  const isStale = isQuoteStale(quote, now);
  const color = isStale ? 'textTertiary' : getChangeColor(quote.changePct);
  return (
    <TileFigure
      picture={<FluidSparkline values={quote.sparkline} height={44} color={color} />}
      value={formatPrice(quote)}
      caption={isStale ? `${GOLD_SYMBOL} · ${formatTimeAgo(quote.asOf, now)}` : GOLD_SYMBOL}
      isStale={isStale}
    />
  );
}
