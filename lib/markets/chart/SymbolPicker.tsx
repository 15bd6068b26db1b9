import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { ChangeLabel } from '@/lib/components/ChangeLabel';
import { Icon } from '@/lib/components/Icon';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { QueryState } from '@/lib/components/QueryState';
import { Sheet } from '@/lib/components/Sheet';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { Text } from '@/lib/components/Text';
import { useHasLargeText } from '@/lib/components/use-has-large-text';
import { formatTimeAgo } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { radii, spacing } from '@/lib/theme/tokens';

import { useInstrumentsQuery, type MarketInstrument } from '../instruments-query';
import { isQuoteStale } from '../quote-age';
import { formatPrice } from '../quote-format';
import { useQuoteQuery } from '../quotes-query';

const GROUP_TITLES: Partial<Record<MarketInstrument['assetClass'], MessageDescriptor>> = {
  metal: msg`Metales`,
  forex: msg`Divisas`,
  crypto: msg`Cripto`,
};
const OTHER_GROUP_TITLE = msg`Otros mercados`;

interface SymbolPickerProps {
  visible: boolean;
  selectedSymbol: string;
  onSelect: (symbol: string) => void;
  onClose: () => void;
}

export function SymbolPicker({ visible, selectedSymbol, onSelect, onClose }: SymbolPickerProps) {
  const { t } = useLingui();
  const instrumentsQuery = useInstrumentsQuery();

  function groupInstruments(instruments: MarketInstrument[]) {
    const groups = new Map<string, MarketInstrument[]>();
    for (const instrument of instruments) {
      const title = t(GROUP_TITLES[instrument.assetClass] ?? OTHER_GROUP_TITLE);
      groups.set(title, [...(groups.get(title) ?? []), instrument]);
    }
    return [...groups];
  }

  return (
    <Sheet visible={visible} title={t`Instrumento`} onClose={onClose}>
      <QueryState
        query={instrumentsQuery}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={240} radius={radii.card} />
          </SkeletonGroup>
        }
      >
        {({ items }) =>
          groupInstruments(items).map(([title, instruments]) => (
            <ListGroup key={title} title={title}>
              {instruments.map(({ symbol, name }) => (
                <ListRow
                  key={symbol}
                  title={symbol}
                  subtitle={name}
                  checked={symbol === selectedSymbol}
                  trailing={<OptionQuote symbol={symbol} isSelected={symbol === selectedSymbol} />}
                  onPress={() => onSelect(symbol)}
                />
              ))}
            </ListGroup>
          ))
        }
      </QueryState>
    </Sheet>
  );
}

function OptionQuote({ symbol, isSelected }: { symbol: string; isSelected: boolean }) {
  const now = useCurrentTime();
  const { data: quote } = useQuoteQuery(symbol);
  const hasLargeText = useHasLargeText();
  const isStale = quote && isQuoteStale(quote, now);

  return (
    <View style={hasLargeText ? styles.stackedTrailing : styles.trailing}>
      {isSelected && <Icon name="check" color="positive" />}
      {quote && (
        <View style={styles.figures}>
          <Text variant="bodyStrong" color={isStale ? 'textTertiary' : 'textPrimary'} tabular>
            {formatPrice(quote)}
          </Text>
          {isStale ? (
            <Text variant="caption" color="textTertiary">
              {formatTimeAgo(quote.asOf, now)}
            </Text>
          ) : (
            <ChangeLabel changePct={quote.changePct} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedTrailing: { alignItems: 'flex-end' },
  figures: { alignItems: 'flex-end' },
});
