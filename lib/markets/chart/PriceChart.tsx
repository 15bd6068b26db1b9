import { useLingui } from '@lingui/react/macro';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '@/lib/api/use-is-online';
import { EmptyState } from '@/lib/components/EmptyState';
import { Notice } from '@/lib/components/Notice';
import { useTheme } from '@/lib/theme/theme';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import type { ChartLevel } from './chart-messages';
import { ChartWebView, type ChartLayout } from './ChartWebView';
import { LevelList } from './LevelList';

const DEFAULT_TIMEFRAME = '1h';
const COMPACT_HEIGHT = 240;
// Above this, the price axis and the legend leave too little room for the candles.
const MAX_FONT_SCALE = 1.3;

interface PriceChartProps {
  symbol: string;
  layout: ChartLayout;
  levels: ChartLevel[];
}

/** The chart with its offline and error states. The timeframe survives a change of symbol. */
export function PriceChart(props: PriceChartProps) {
  const isOnline = useIsOnline();
  const { scheme } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [timeframe, setTimeframe] = useState(DEFAULT_TIMEFRAME);

  if (!isOnline) {
    return <UnavailableChart {...props} />;
  }
  return (
    <OnlineChart
      key={`${props.symbol}-${scheme}-${fontScale}`}
      {...props}
      fontScale={fontScale}
      timeframe={timeframe}
      onTimeframeChange={setTimeframe}
    />
  );
}

interface OnlineChartProps extends PriceChartProps {
  fontScale: number;
  timeframe: string;
  onTimeframeChange: (timeframe: string) => void;
}

function OnlineChart(props: OnlineChartProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  if (hasFailed) {
    return <UnavailableChart {...props} onRetry={() => setHasFailed(false)} />;
  }
  const compactStyle = { height: COMPACT_HEIGHT * Math.max(props.fontScale, 1) };
  return (
    <View style={props.layout === 'compact' ? compactStyle : styles.full}>
      <ChartWebView {...props} onError={handleError} />
    </View>
  );
}

/** The error state with `onRetry`, and the offline state without it. */
function UnavailableChart({ layout, levels, onRetry }: PriceChartProps & { onRetry?: () => void }) {
  const { t } = useLingui();
  const title = onRetry ? t`No pudimos cargar el gráfico` : t`El gráfico necesita conexión`;
  const message = onRetry
    ? t`Intenta de nuevo en un momento.`
    : t`Se cargará cuando vuelva la conexión.`;
  const action = onRetry && { label: t`Reintentar`, onPress: onRetry };

  if (layout === 'compact') {
    return (
      <View style={styles.notice}>
        <Notice
          icon={onRetry ? 'alert-circle' : 'wifi-off'}
          title={`${title}.`}
          message={message}
          action={action}
        />
        <LevelList levels={levels} />
      </View>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.emptyState}>
      <EmptyState
        illustration={onRetry ? 'error' : 'offline'}
        title={title}
        message={message}
        action={action}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  full: { flex: 1 },
  notice: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  emptyState: { flexGrow: 1 },
});
