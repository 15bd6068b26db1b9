import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSession } from '@/lib/account/use-session';
import { DiscardChangesDialog } from '@/lib/components/DiscardChangesDialog';

import { Chat } from './Chat';
import { SignedOutScreen } from './SignedOutScreen';
import type { ChatParams } from './use-chat';

export function AssistantScreen() {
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

  if (!user) return <SignedOutScreen title={t`Asistente`} />;

  return (
    <>
      <Chat
        key={[resetCount, params.conversationId, params.articleId, params.eventId].join()}
        userId={user.id}
        params={params}
        draft={draft}
        onChangeDraft={setDraft}
        onNewConversation={startNewConversation}
      />
      <DiscardChangesDialog hasChanges={draft.trim() !== ''} />
    </>
  );
}
