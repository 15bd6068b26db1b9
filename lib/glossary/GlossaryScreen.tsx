import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '@/lib/components/Chip';
import { ChipRow } from '@/lib/components/ChipRow';
import { Divider } from '@/lib/components/Divider';
import { EmptyState } from '@/lib/components/EmptyState';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { PressableScale } from '@/lib/components/PressableScale';
import { QueryState } from '@/lib/components/QueryState';
import { Screen } from '@/lib/components/Screen';
import { SearchField } from '@/lib/components/SearchField';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { StackHeader } from '@/lib/components/StackHeader';
import { StateScrollView } from '@/lib/components/StateScrollView';
import { Text } from '@/lib/components/Text';
import { useBottomInset } from '@/lib/components/use-bottom-inset';
import { useRefreshControl } from '@/lib/components/use-refresh-control';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import {
  getCategoryLabel,
  GLOSSARY_CATEGORIES,
  type GlossaryCategory,
} from './glossary-categories';
import { type GlossaryEntry, useGlossaryQuery } from './glossary-queries';
import { GlossaryTermSheet } from './GlossaryTermSheet';
import { searchGlossary } from './search-glossary';

export function GlossaryScreen() {
  const { t } = useLingui();
  const query = useGlossaryQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<GlossaryCategory | null>(null);
  const [openTermId, setOpenTermId] = useState<string | null>(null);

  const visibleEntries = searchGlossary(query.data ?? [], searchText).filter(
    (entry) => category === null || entry.category === category,
  );

  function openTerm(termId: string) {
    Keyboard.dismiss();
    setOpenTermId(termId);
  }

  const header = (
    <>
      <StackHeader title={t`Glosario`} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <View style={styles.search}>
        <SearchField label={t`Buscar un término`} value={searchText} onChangeText={setSearchText} />
      </View>
      <ChipRow>
        <Chip label={t`Todo`} selected={category === null} onPress={() => setCategory(null)} />
        {GLOSSARY_CATEGORIES.map((option) => (
          <Chip
            key={option}
            label={t(getCategoryLabel(option))}
            selected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipRow>
    </>
  );

  const emptyState = (
    <EmptyState
      illustration="search"
      title={t`No encontramos ese término`}
      message={t`Prueba con otra palabra o con sus siglas.`}
      action={
        category
          ? { label: t`Buscar en todo el glosario`, onPress: () => setCategory(null) }
          : { label: t`Preguntar al asistente`, onPress: () => router.navigate('/assistant') }
      }
    />
  );

  return (
    <Screen header={header} extendsToBottomEdge={visibleEntries.length > 0}>
      {visibleEntries.length > 0 ? (
        <FlashList
          // A new filter starts at the top of its results.
          key={`${category}:${searchText}`}
          data={visibleEntries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <GlossaryRow entry={item} onPress={openTerm} />}
          ItemSeparatorComponent={Divider}
          refreshControl={refreshControl}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset }}
        />
      ) : (
        <StateScrollView>
          <QueryState query={query} skeleton={<GlossarySkeleton />}>
            {() => emptyState}
          </QueryState>
        </StateScrollView>
      )}
      <GlossaryTermSheet termId={openTermId} onClose={() => setOpenTermId(null)} />
    </Screen>
  );
}

function GlossaryRow({ entry, onPress }: { entry: GlossaryEntry; onPress: (id: string) => void }) {
  return (
    <PressableScale pressedScale={0.99} onPress={() => onPress(entry.id)} style={styles.row}>
      <Text variant="rowTitle">{entry.name}</Text>
      <Text color="textTertiary" numberOfLines={2}>
        {entry.definition}
      </Text>
    </PressableScale>
  );
}

function GlossarySkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width="40%" height={16} />
          <Skeleton />
          <Skeleton width="75%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
  skeleton: { paddingHorizontal: GUTTER },
  skeletonRow: { gap: spacing.sm, paddingVertical: spacing.md },
});
