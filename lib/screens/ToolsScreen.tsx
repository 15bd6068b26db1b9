import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import { type Href, router, useScrollToTop } from 'expo-router';
import { type PropsWithChildren, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { usePremiumAccess } from '@/lib/billing/use-premium-access';
import { CalculatorTilePreview } from '@/lib/calculator/CalculatorTilePreview';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { PressableScale } from '@/lib/components/PressableScale';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { Text } from '@/lib/components/Text';
import { useHasLargeText } from '@/lib/components/use-has-large-text';
import { ChartTilePreview } from '@/lib/markets/ChartTilePreview';
import { FedTilePreview } from '@/lib/markets/fed/FedTilePreview';
import { SentimentTilePreview } from '@/lib/markets/sentiment/SentimentTilePreview';
import { TradingSessions } from '@/lib/markets/sessions/TradingSessions';
import { useFedQuery } from '@/lib/markets/snapshot-queries';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { TabHeader } from './TabHeader';

export function ToolsScreen() {
  const { t } = useLingui();
  const styles = useStyles();
  const queryClient = useQueryClient();
  const { dataUpdatedAt } = useFedQuery();
  const isMember = usePremiumAccess();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const header = (
    <>
      <TabHeader title={t`Herramientas`} />
      <OfflineBanner updatedAt={dataUpdatedAt} />
    </>
  );
  return (
    <ScrollScreen
      header={header}
      scrollRef={scrollRef}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['public', 'markets'] })}
    >
      <View style={styles.tiles}>
        <ToolTile title={t`Calculadora de lotes`} href="/calculator">
          <CalculatorTilePreview />
        </ToolTile>
        <ToolTile title={t`Monitor de la Fed`} href="/fed">
          <FedTilePreview />
        </ToolTile>
        <ToolTile title={t`Miedo y codicia`} href="/sentiment">
          <SentimentTilePreview />
        </ToolTile>
        <ToolTile title={t`Gráficos`} href="/chart">
          <ChartTilePreview />
        </ToolTile>
      </View>
      <TradingSessions />
      <ListGroup>
        <ListRow
          icon="book-open"
          title={t`Glosario`}
          subtitle={t`Disponible sin conexión`}
          onPress={() => router.navigate('/glossary')}
        />
        <ListRow
          icon={isMember ? 'star' : 'lock'}
          title={t`Premium`}
          subtitle={t`Curso, mentoría y comunidad`}
          onPress={() => router.navigate('/premium')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}

function ToolTile({ title, href, children }: PropsWithChildren<{ title: string; href: Href }>) {
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  return (
    <PressableScale onPress={() => router.navigate(href)} style={[styles.tile, { flexBasis }]}>
      <Text variant="captionStrong" style={styles.tileTitle}>
        {title}
      </Text>
      {children}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  tileTitle: { flexGrow: 1 },
}));
