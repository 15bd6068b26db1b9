import { useLingui } from '@lingui/react/macro';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useArticle } from '@/lib/articles/use-article';
import { EmptyState } from '@/lib/components/EmptyState';
import { Icon } from '@/lib/components/Icon';
import { IconButton } from '@/lib/components/IconButton';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { PressableScale } from '@/lib/components/PressableScale';
import { Screen } from '@/lib/components/Screen';
import { StackHeader } from '@/lib/components/StackHeader';
import { StateScrollView } from '@/lib/components/StateScrollView';
import { Text } from '@/lib/components/Text';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';

import { GOLD_SYMBOL, useInstrumentsQuery } from '../instruments-query';
import { QuoteHero } from '../QuoteHero';
import { useQuotesQuery } from '../quotes-query';
import type { ChartLevel } from './chart-messages';
import { ChartHelpSheet } from './ChartHelpSheet';
import { PriceChart } from './PriceChart';
import { SymbolPicker } from './SymbolPicker';

const NO_LEVELS: ChartLevel[] = [];
const SHORT_WINDOW_HEIGHT = 700;

export function ChartScreen() {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ symbol?: string; articleId?: string }>();
  const symbol = String(params.symbol || GOLD_SYMBOL).toUpperCase();
  const { height: windowHeight } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<'symbols' | 'help' | null>(null);
  const { data: instruments } = useInstrumentsQuery();
  const instrument = instruments?.items.find((item) => item.symbol === symbol);

  const openPicker = () => setOpenSheet('symbols');
  const closeSheet = () => setOpenSheet(null);

  function selectSymbol(nextSymbol: string) {
    router.setParams({ symbol: nextSymbol });
    closeSheet();
  }

  const helpButton = (
    <IconButton icon="info" label={t`Cómo leer el gráfico`} onPress={() => setOpenSheet('help')} />
  );
  const header = (
    <>
      <StackHeader title={t`Gráficos`} actions={helpButton} />
      <QuotesOfflineBanner />
    </>
  );

  return (
    <Screen header={header}>
      {/* From iOS 26 a swipe anywhere goes back, which would take over dragging the chart. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {instruments && !instrument ? (
        <StateScrollView>
          <EmptyState
            illustration="chart"
            title={t`No tenemos ese instrumento`}
            message={t`Elige uno de la lista para ver su gráfico.`}
            action={{ label: t`Elegir instrumento`, onPress: openPicker }}
          />
        </StateScrollView>
      ) : (
        <>
          <View style={styles.summary}>
            <PressableScale
              aria-label={t`Instrumento: ${symbol}`}
              accessibilityHint={t`Cambia el instrumento`}
              onPress={openPicker}
              style={styles.symbolButton}
            >
              <Text variant="sectionTitle">{symbol}</Text>
              <Text color="textTertiary" numberOfLines={1} style={styles.name}>
                {instrument?.name}
              </Text>
              <Icon name="chevron-down" color="positive" />
            </PressableScale>
            <QuoteHero
              symbol={symbol}
              size={windowHeight < SHORT_WINDOW_HEIGHT ? 'small' : 'large'}
            />
          </View>
          {params.articleId ? (
            <ChartWithLevels articleId={params.articleId} symbol={symbol} />
          ) : (
            <PriceChart symbol={symbol} layout="full" levels={NO_LEVELS} />
          )}
        </>
      )}
      <SymbolPicker
        visible={openSheet === 'symbols'}
        selectedSymbol={symbol}
        onSelect={selectSymbol}
        onClose={closeSheet}
      />
      <ChartHelpSheet visible={openSheet === 'help'} onClose={closeSheet} />
    </Screen>
  );
}

/** Draws the article's levels while its own symbol is shown. */
function ChartWithLevels({ articleId, symbol }: { articleId: string; symbol: string }) {
  const { detail } = useArticle(articleId);
  const levels = detail?.symbols[0] === symbol ? detail.levels : NO_LEVELS;
  return <PriceChart symbol={symbol} layout="full" levels={levels} />;
}

/** A component of its own, so that a tick does not re-render the screen. */
function QuotesOfflineBanner() {
  return <OfflineBanner updatedAt={useQuotesQuery().dataUpdatedAt} />;
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  symbolButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
