import { useLingui } from '@lingui/react/macro';
import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AnalysisKind } from '@/lib/articles/article';
import { getAnalysisLabels } from '@/lib/articles/article-labels';
import { ArticleList, type ArticleListRef } from '@/lib/articles/ArticleList';
import { AnalysisSkeleton } from '@/lib/articles/ArticleSkeletons';
import { Briefing } from '@/lib/articles/Briefing';
import { useFeed } from '@/lib/articles/use-feed';
import { EmptyState } from '@/lib/components/EmptyState';
import type { IconName } from '@/lib/components/Icon';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { Screen } from '@/lib/components/Screen';
import { SegmentedTabs } from '@/lib/components/SegmentedTabs';
import { Text } from '@/lib/components/Text';
import { MarketOpenCountdown } from '@/lib/markets/sessions/MarketOpenCountdown';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { TabHeader } from './TabHeader';

const KINDS: AnalysisKind[] = ['premarket', 'close', 'technical'];

const ICONS: Record<AnalysisKind, IconName> = {
  premarket: 'sunrise',
  close: 'sunset',
  technical: 'activity',
};

export function AnalysisScreen() {
  const { t } = useLingui();
  const [kind, setKind] = useState<AnalysisKind>('premarket');
  const feed = useFeed({ kind });
  const listRef = useRef<ArticleListRef>(null);
  useScrollToTop(listRef);

  const labels = getAnalysisLabels();
  const earlierArticles = feed.data?.slice(1) ?? [];
  const countdown = kind === 'premarket' ? <MarketOpenCountdown /> : undefined;

  const emptyMessages: Record<AnalysisKind, string> = {
    premarket: t`El Pre-Market se publica antes de que abra Nueva York.`,
    close: t`El resumen del día se publica cuando cierra Nueva York.`,
    technical: t`Aquí verás los niveles y la estructura del oro y las divisas.`,
  };
  const emptyState = (
    <EmptyState
      illustration="chart"
      title={t`Todavía no hay análisis`}
      message={emptyMessages[kind]}
      action={{ label: t`Actualizar`, onPress: feed.refetch }}
    />
  );
  const listHeader = (
    <>
      <QueryState query={feed} skeleton={<AnalysisSkeleton />}>
        {([latest]) =>
          latest ? <Briefing article={latest} icon={ICONS[kind]} status={countdown} /> : emptyState
        }
      </QueryState>
      {earlierArticles.length > 0 && (
        <Text role="heading" variant="sectionTitle" style={styles.sectionTitle}>
          {t`Anteriores`}
        </Text>
      )}
    </>
  );
  const header = (
    <>
      <TabHeader title={t`Análisis`} />
      <SegmentedTabs
        options={KINDS.map((value) => ({ value, label: labels[value] }))}
        value={kind}
        onChange={setKind}
      />
      <OfflineBanner updatedAt={feed.dataUpdatedAt} />
    </>
  );

  return (
    <Screen header={header}>
      <ArticleList
        key={kind}
        ref={listRef}
        articles={earlierArticles}
        header={listHeader}
        overline="date"
        paging={feed}
        onRefresh={feed.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.xxl + spacing.xs, marginHorizontal: GUTTER },
});
