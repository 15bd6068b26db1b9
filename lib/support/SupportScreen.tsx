import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { loadNextPage } from '@/lib/api/paging';
import { useIsOnline } from '@/lib/api/use-is-online';
import { MembersOnly } from '@/lib/billing/MembersOnly';
import { Button } from '@/lib/components/Button';
import { CardsSkeleton } from '@/lib/components/CardsSkeleton';
import { EmptyState } from '@/lib/components/EmptyState';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryScreen } from '@/lib/components/QueryScreen';
import { Screen } from '@/lib/components/Screen';
import { StackHeader } from '@/lib/components/StackHeader';
import { useRefreshControl } from '@/lib/components/use-refresh-control';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { useTicketsQuery } from './ticket-queries';
import { TicketCard } from './TicketCard';

export function SupportScreen() {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const query = useTicketsQuery();
  const refreshControl = useRefreshControl(query.refetch);

  const footer = (
    <Button
      label={t`Escribir a soporte`}
      disabled={!isOnline}
      onPress={() => router.navigate('/support/new')}
    />
  );

  // Only this branch is locked: a former member still reads the answers to their own tickets.
  if (!query.data?.length) {
    return (
      <MembersOnly title={t`Soporte`}>
        <QueryScreen
          title={t`Soporte`}
          query={query}
          skeleton={<CardsSkeleton heights={[130, 130]} />}
          footer={footer}
        >
          {() => (
            <EmptyState
              illustration="mail"
              title={t`No tienes solicitudes`}
              message={t`Escríbenos tu duda. Te respondemos aquí y por correo.`}
            />
          )}
        </QueryScreen>
      </MembersOnly>
    );
  }

  const header = (
    <>
      <StackHeader title={t`Soporte`} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FlashList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TicketCard ticket={item} />}
        ItemSeparatorComponent={TicketSeparator}
        // A new ticket goes on top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function TicketSeparator() {
  return <View style={{ height: spacing.md }} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
