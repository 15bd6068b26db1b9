import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/lib/api/api-error';
import { useIsOnline } from '@/lib/api/use-is-online';
import { EmptyState } from '@/lib/components/EmptyState';
import { IconButton } from '@/lib/components/IconButton';
import { Notice } from '@/lib/components/Notice';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { Screen } from '@/lib/components/Screen';
import { useSnackbar } from '@/lib/components/Snackbar';
import { StackHeader } from '@/lib/components/StackHeader';
import { StateScrollView } from '@/lib/components/StateScrollView';
import { GlossaryTermSheet } from '@/lib/glossary/GlossaryTermSheet';

import { AiConsentSheet } from './AiConsentSheet';
import { useQuotaQuery } from './assistant-queries';
import { ArticleAttachment, EventAttachment } from './AttachmentCard';
import { ChatSkeleton } from './ChatSkeleton';
import { ChatWelcome } from './ChatWelcome';
import { Composer } from './Composer';
import type { Rejection } from './exchange';
import { ExchangeList } from './ExchangeList';
import { ExchangeRow } from './ExchangeRow';
import { LimitNotice } from './LimitNotice';
import { ReportSheet } from './ReportSheet';
import { useAiConsent } from './use-ai-consent';
import { type ChatParams, useChat } from './use-chat';

interface ChatProps {
  userId: string;
  params: ChatParams;
  draft: string;
  onChangeDraft: Dispatch<SetStateAction<string>>;
  onNewConversation: () => void;
}

export function Chat({ userId, params, draft, onChangeDraft, onNewConversation }: ChatProps) {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const chat = useChat(params, restoreQuestion);
  const consent = useAiConsent(userId);
  const { data: quota, dataUpdatedAt } = useQuotaQuery();
  const [openTermId, setOpenTermId] = useState<string | null>(null);
  const [answerIdToReport, setAnswerIdToReport] = useState<string | null>(null);

  const isDeleted = hasErrorCode(chat.conversationQuery.error, 'conversation_not_found');
  useEffect(() => {
    if (isDeleted) onNewConversation();
  }, [isDeleted, onNewConversation]);

  const isAvailable = quota?.isAvailable ?? true;
  const isLimitReached = quota?.remaining === 0;
  const isEmpty = chat.exchanges.length === 0;
  // A retry stays possible at the limit, because an interrupted question is already counted.
  const canRetry = isOnline && isAvailable && !chat.isAnswering;
  const canSend = canRetry && !isLimitReached;
  // The notice scrolls with the content, so that it cannot push the composer under the keyboard.
  const limitNotice = isLimitReached && !chat.isAnswering ? <LimitNotice quota={quota} /> : null;
  const glossaryAction = { label: t`Abrir el glosario`, onPress: () => router.push('/glossary') };

  function restoreQuestion(question: string, rejection: Rejection) {
    onChangeDraft((currentDraft) => `${question}\n${currentDraft}`.trim());
    if (rejection === 'conversationDeleted') {
      showSnackbar(t`Esa conversación se eliminó. Envía tu pregunta de nuevo.`);
    }
  }

  function sendDraft(question: string) {
    consent.requireConsent(() => {
      onChangeDraft('');
      void chat.sendQuestion(question);
    });
  }

  function renderContent() {
    if (!isEmpty) {
      return (
        <ExchangeList
          exchanges={chat.exchanges}
          footer={limitNotice}
          renderExchange={(exchange) => (
            <ExchangeRow
              exchange={exchange}
              reportedAnswerIds={chat.reportedAnswerIds}
              canRetry={canRetry}
              onRetry={chat.retryExchange}
              onReport={setAnswerIdToReport}
              onOpenTerm={setOpenTermId}
            />
          )}
        />
      );
    }
    if (params.conversationId) {
      return (
        <StateScrollView>
          <QueryState query={chat.conversationQuery} skeleton={<ChatSkeleton />}>
            {() => null}
          </QueryState>
        </StateScrollView>
      );
    }
    if (!isAvailable) {
      return (
        <StateScrollView>
          <EmptyState
            illustration="book"
            title={t`El asistente no está disponible`}
            message={t`Mientras tanto, el glosario explica los términos del mercado.`}
            action={glossaryAction}
          />
        </StateScrollView>
      );
    }
    return (
      <ChatWelcome
        topic={chat.articleId ? 'article' : chat.eventId ? 'event' : 'general'}
        notice={limitNotice}
        canSend={canSend}
        onSend={(question) => consent.requireConsent(() => void chat.sendQuestion(question))}
      />
    );
  }

  function renderFooter() {
    if (!isAvailable) {
      const message = t`El asistente no está disponible por ahora.`;
      return isEmpty ? null : <Notice message={message} action={glossaryAction} />;
    }
    return (
      <Composer
        draft={draft}
        remainingCount={quota?.remaining}
        canSend={canSend}
        onChangeDraft={onChangeDraft}
        onSend={sendDraft}
      />
    );
  }

  const actions = (
    <>
      <IconButton
        icon="clock"
        label={t`Conversaciones`}
        onPress={() => router.push('/conversations')}
      />
      <IconButton icon="edit" label={t`Nueva conversación`} onPress={onNewConversation} />
    </>
  );
  const header = (
    <>
      <StackHeader title={t`Asistente`} actions={actions} />
      <OfflineBanner updatedAt={dataUpdatedAt} />
    </>
  );

  return (
    <Screen header={header} footer={renderFooter()}>
      <View style={styles.content}>
        {chat.articleId && <ArticleAttachment id={chat.articleId} />}
        {chat.eventId && <EventAttachment id={chat.eventId} />}
        {renderContent()}
      </View>
      <GlossaryTermSheet termId={openTermId} onClose={() => setOpenTermId(null)} />
      <ReportSheet answerId={answerIdToReport} onClose={() => setAnswerIdToReport(null)} />
      <AiConsentSheet
        visible={consent.isRequested}
        onAccept={consent.acceptConsent}
        onDecline={consent.declineConsent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // On a short screen the attachment is clipped, so that the composer stays above the keyboard.
  content: { flex: 1, overflow: 'hidden' },
});
