import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/lib/account/use-session';
import { getErrorMessage } from '@/lib/api/api-error';
import { loadNextPage } from '@/lib/api/paging';
import { useIsOnline } from '@/lib/api/use-is-online';
import { ConfirmDialog } from '@/lib/components/ConfirmDialog';
import { Divider } from '@/lib/components/Divider';
import { EmptyState } from '@/lib/components/EmptyState';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { Screen } from '@/lib/components/Screen';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { useSnackbar } from '@/lib/components/Snackbar';
import { StackHeader } from '@/lib/components/StackHeader';
import { StateScrollView } from '@/lib/components/StateScrollView';
import { useBottomInset } from '@/lib/components/use-bottom-inset';
import { useRefreshControl } from '@/lib/components/use-refresh-control';
import { GUTTER, radii, spacing } from '@/lib/theme/tokens';

import {
  type ConversationSummary,
  useConversationsQuery,
  useDeleteConversationMutation,
} from './assistant-queries';
import { ConversationRow } from './ConversationRow';
import { SignedOutScreen } from './SignedOutScreen';

export function ConversationsScreen() {
  const { t } = useLingui();
  return useSession().isSignedIn ? (
    <ConversationList />
  ) : (
    <SignedOutScreen title={t`Conversaciones`} />
  );
}

function ConversationList() {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const bottomInset = useBottomInset();
  const query = useConversationsQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const deletion = useDeleteConversationMutation();
  const [conversationToDelete, setConversationToDelete] = useState<ConversationSummary>();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(conversation: ConversationSummary) {
    setConversationToDelete(conversation);
    setIsConfirming(true);
  }

  function deleteConversation() {
    if (!conversationToDelete) return;
    deletion.mutate(conversationToDelete.id, {
      onSuccess: () => showSnackbar(t`Conversación eliminada.`),
      onError: (error) => showSnackbar(getErrorMessage(error)),
      onSettled: () => setIsConfirming(false),
    });
  }

  const conversations = query.data ?? [];
  const title = conversationToDelete?.title ?? '';
  const header = (
    <>
      <StackHeader title={t`Conversaciones`} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </>
  );
  const emptyState = (
    <EmptyState
      illustration="chat"
      title={t`Haz tu primera pregunta`}
      message={t`Tus conversaciones con el asistente se guardan aquí.`}
      action={{ label: t`Preguntar al asistente`, onPress: () => router.dismissTo('/assistant') }}
    />
  );

  return (
    <Screen header={header} extendsToBottomEdge={conversations.length > 0}>
      {conversations.length > 0 ? (
        <FlashList
          data={conversations}
          keyExtractor={(conversation) => conversation.id}
          renderItem={({ item }) => (
            <ConversationRow conversation={item} canDelete={isOnline} onDelete={confirmDeletion} />
          )}
          ItemSeparatorComponent={Divider}
          // The latest conversation goes on top and must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          onEndReached={() => loadNextPage(query)}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset }}
        />
      ) : (
        <StateScrollView>
          <QueryState query={query} skeleton={<ConversationsSkeleton rowCount={5} />}>
            {() => emptyState}
          </QueryState>
        </StateScrollView>
      )}
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t`¿Eliminar la conversación?`}
        message={t`«${title}» se borrará de tu cuenta. No se puede deshacer.`}
        confirmLabel={t`Eliminar`}
        loading={deletion.isPending}
        onConfirm={deleteConversation}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function ConversationsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width={42} height={42} radius={radii.small} />
          <View style={styles.skeletonTexts}>
            <Skeleton width="85%" height={16} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: GUTTER },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  skeletonTexts: { flex: 1, gap: spacing.sm },
});
