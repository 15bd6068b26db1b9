import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { useLastUserId } from '@/lib/account/use-last-user-id';
import { useSession } from '@/lib/account/use-session';
import { DiscardChangesDialog } from '@/lib/components/DiscardChangesDialog';

import { Chat } from './Chat';
import { SignedOutScreen } from './SignedOutScreen';
import type { ChatParams } from './use-chat';

export function AssistantScreen() {
  return <Assistant key={useLastUserId()} />;
}

/** Holds the draft above the chat, so that it outlasts the end of the session. */
function Assistant() {
  const { t } = useLingui();
  const { user } = useSession();
  const navigation = useNavigation<{ setParams: (params: ChatParams) => void }>();
  const params = useLocalSearchParams<ChatParams>();
  const [draft, setDraft] = useState('');
  const [resetCount, setResetCount] = useState(0);

  // router.setParams would change the focused screen, which may be the conversation list.
  const startNewConversation = useCallback(() => {
    navigation.setParams({ conversationId: undefined, articleId: undefined, eventId: undefined });
    setResetCount((count) => count + 1);
  }, [navigation]);

  return (
    <>
      {user ? (
        <Chat
          key={[resetCount, params.conversationId, params.articleId, params.eventId].join()}
          userId={user.id}
          params={params}
          draft={draft}
          onChangeDraft={setDraft}
          onNewConversation={startNewConversation}
        />
      ) : (
        <SignedOutScreen title={t`Asistente`} />
      )}
      <DiscardChangesDialog hasChanges={draft.trim() !== ''} />
    </>
  );
}
