import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/event-stream';
import { useApi } from '@/lib/api/DataProvider';
import { openEvent } from '@/lib/calendar/open-event';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { useOpenExternalUrl } from '@/lib/components/use-open-external-url';
import { uses24HourClock } from '@/lib/format/dates';
import { useServices } from '@/lib/services/ServicesProvider';
import type { WebViewHandle } from '@/lib/services/web-view/web-view';
import { useTheme } from '@/lib/theme/theme';
import { GUTTER, radii, spacing } from '@/lib/theme/tokens';

import {
  parsePageMessage,
  serializeLevelsMessage,
  serializeTimeframeMessage,
  type ChartLevel,
} from './chart-messages';

export type ChartLayout = 'full' | 'compact';

interface ChartWebViewProps {
  symbol: string;
  layout: ChartLayout;
  levels: ChartLevel[];
  fontScale: number;
  /** Applied whenever the page loads. The page then switches timeframes itself. */
  timeframe: string;
  onTimeframeChange: (timeframe: string) => void;
  onError: () => void;
}

/** One load of the server's chart page. Remount it to change the symbol, theme or font scale. */
export function ChartWebView({
  symbol,
  layout,
  levels,
  fontScale,
  timeframe,
  onTimeframeChange,
  onError,
}: ChartWebViewProps) {
  const { t } = useLingui();
  const api = useApi();
  const { WebView } = useServices();
  const { scheme } = useTheme();
  const openExternalUrl = useOpenExternalUrl();
  const webViewRef = useRef<WebViewHandle>(null);
  // A count, since the page loads again after the system kills the WebView's process.
  const [readyCount, setReadyCount] = useState(0);
  const [initialTimeframe] = useState(timeframe);
  const [source] = useState(() => {
    const query = new URLSearchParams({
      symbol,
      timeframe: initialTimeframe,
      theme: scheme,
      layout,
      hourCycle: uses24HourClock() ? 'h23' : 'h12',
      fontScale: fontScale.toFixed(2),
    });
    return { uri: api.resolveUrl(`/chart?${query.toString()}`) };
  });

  useEffect(() => {
    if (readyCount > 0) {
      webViewRef.current?.postMessage(serializeLevelsMessage(levels));
      return;
    }
    const timeout = setTimeout(onError, REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [levels, onError, readyCount]);

  function handlePageReady() {
    setReadyCount((count) => count + 1);
    // A page that has loaded again starts at the timeframe in its address.
    if (timeframe !== initialTimeframe) {
      webViewRef.current?.postMessage(serializeTimeframeMessage(timeframe));
    }
  }

  function handleMessage(data: string) {
    const message = parsePageMessage(data);
    switch (message?.type) {
      case 'ready':
        return handlePageReady();
      case 'timeframeChanged':
        return onTimeframeChange(message.timeframe);
      case 'openEvent':
        return openEvent(message.eventId);
    }
  }

  return (
    <View style={styles.fill}>
      <WebView
        ref={webViewRef}
        source={source}
        accessibilityLabel={t`Gráfico de ${symbol}`}
        onMessage={handleMessage}
        onOpenUrl={openExternalUrl}
        onError={onError}
        style={[styles.fill, readyCount === 0 && styles.hidden]}
      />
      {readyCount === 0 && (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton radius={radii.card} style={styles.fill} />
        </SkeletonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  skeleton: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.xl,
    left: GUTTER,
    right: GUTTER,
  },
});
