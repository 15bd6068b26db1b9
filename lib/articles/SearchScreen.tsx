import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/lib/components/Chip';
import { ChipRow } from '@/lib/components/ChipRow';
import { EmptyState } from '@/lib/components/EmptyState';
import { IconButton } from '@/lib/components/IconButton';
import { navigateBack } from '@/lib/components/navigate-back';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { Screen } from '@/lib/components/Screen';
import { SearchField } from '@/lib/components/SearchField';
import { Text } from '@/lib/components/Text';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { useSearchQuery } from './article-queries';
import { ArticleList } from './ArticleList';
import { ListSkeleton } from './ArticleSkeletons';

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;

export function SearchScreen() {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  const header = (
    <>
      <View style={styles.header}>
        <IconButton icon="arrow-left" label={t`Volver`} onPress={navigateBack} />
        <View style={styles.field}>
          <SearchField
            autoFocus
            label={t`Buscar artículos`}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </View>
      </View>
      <OfflineBanner />
    </>
  );

  return (
    <Screen header={header} extendsToBottomEdge>
      {query.length < MIN_QUERY_LENGTH ? (
        <SearchSuggestions onSelect={setText} />
      ) : (
        <SearchResults query={query} onClear={() => setText('')} />
      )}
    </Screen>
  );
}

function SearchSuggestions({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useLingui();
  const topics = [
    t`Inflación`,
    t`Oro`,
    t`Fed`,
    t`Bitcoin`,
    t`Petróleo`,
    t`Dólar`,
    t`Puerto Rico`,
    t`Wall Street`,
  ];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.suggestions}>
      <Text role="heading" variant="sectionTitle">
        {t`Temas para empezar`}
      </Text>
      <ChipRow wrap>
        {topics.map((topic) => (
          <Chip key={topic} label={topic} onPress={() => onSelect(topic)} />
        ))}
      </ChipRow>
    </ScrollView>
  );
}

function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useLingui();
  const search = useSearchQuery(query);
  const empty = (
    <EmptyState
      illustration="search"
      title={t`Sin resultados para «${query}»`}
      message={t`Revisa cómo lo escribiste o prueba con menos palabras.`}
      action={{ label: t`Ver temas`, onPress: onClear }}
    />
  );
  const status = (
    <QueryState
      query={search}
      skeleton={<ListSkeleton />}
      isEmpty={(articles) => articles.length === 0}
      empty={search.isPlaceholderData ? <ListSkeleton /> : empty}
      offline={{
        title: t`La búsqueda necesita conexión`,
        message: t`Mientras tanto puedes leer los artículos de Inicio y tus guardados.`,
      }}
    >
      {() => null}
    </QueryState>
  );
  // The key returns the list to its top for each query.
  return <ArticleList key={query} articles={search.data} header={status} paging={search} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
  suggestions: { gap: spacing.sm, padding: GUTTER },
});
