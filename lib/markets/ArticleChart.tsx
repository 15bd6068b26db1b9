import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/lib/components/IconButton';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import type { ChartLevel } from './chart/chart-messages';
import { PriceChart } from './chart/PriceChart';
import { useInstrumentsQuery } from './instruments-query';
import { QuoteHero } from './QuoteHero';

interface ArticleChartProps {
  articleId: string;
  symbol: string;
  levels: ChartLevel[];
}

export function ArticleChart({ articleId, symbol, levels }: ArticleChartProps) {
  const { t } = useLingui();
  const { data: instruments } = useInstrumentsQuery();

  if (instruments && !instruments.items.some((instrument) => instrument.symbol === symbol)) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.quote}>
          <QuoteHero symbol={symbol} size="small" />
        </View>
        <IconButton
          icon="maximize-2"
          label={t`Ampliar el gráfico`}
          size={18}
          color="textTertiary"
          onPress={() => router.push({ pathname: '/chart', params: { symbol, articleId } })}
        />
      </View>
      <PriceChart symbol={symbol} layout="compact" levels={levels} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
  },
  quote: { flex: 1 },
});
