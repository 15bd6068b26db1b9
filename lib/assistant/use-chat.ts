import { t } from '@lingui/core/macro';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useApi } from '@/lib/api/DataProvider';

import { invalidateAssistantQueries, useConversationQuery } from './assistant-queries';
import { createExchanges, type Exchange, mergeExchanges, type Rejection } from './exchange';
import { requestAnswer } from './request-answer';
import { StreamedText } from './streamed-text';

export type ChatParams = {
  conversationId?: string;
  articleId?: string;
  eventId?: string;
};

/**
 * Combines a conversation's stored messages with the exchanges made on this screen. Leaving the
 * screen does not abort an answer, because a disconnect would cost the reader the question.
 */
export function useChat(
  params: ChatParams,
  onRejected: (question: string, rejection: Rejection) => void,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [conversationId, setConversationId] = useState(params.conversationId ?? null);
  const [localExchanges, setLocalExchanges] = useState<Exchange[]>([]);

  const isAnswering = localExchanges.some(({ answer }) => answer.status === 'streaming');
  const conversationQuery = useConversationQuery(conversationId, { enabled: !isAnswering });
  const conversation = conversationQuery.data;
  const exchanges = useMemo(
    () => mergeExchanges(createExchanges(conversation?.messages ?? []), localExchanges),
    [conversation?.messages, localExchanges],
  );

  async function sendQuestion(question: string, id: string = randomUUID()): Promise<void> {
    const setAnswer = (answer: Exchange['answer']) =>
      setLocalExchanges((current) => mergeExchanges(current, [{ id, question, answer }]));
    const target = conversationId
      ? { conversationId }
      : { articleId: params.articleId, eventId: params.eventId };
    const streamedText = new StreamedText();

    setAnswer({ status: 'streaming', streamedText });
    const body = { ...target, text: question, clientMessageId: id };
    const answer = await requestAnswer(api, { body, streamedText, onStart: setConversationId });
    setAnswer(answer);
    if (answer.status === 'failed' && answer.rejection) onRejected(question, answer.rejection);
    AccessibilityInfo.announceForAccessibility(
      answer.status === 'done' ? t`Respuesta lista` : t`La respuesta se interrumpió.`,
    );
    await invalidateAssistantQueries(queryClient);
  }

  function retryExchange({ id, question, answer }: Exchange): void {
    const requiresNewQuestion = answer.status === 'failed' && answer.requiresNewQuestion;
    if (question !== null) void sendQuestion(question, requiresNewQuestion ? randomUUID() : id);
  }

  return {
    conversationQuery,
    articleId: conversation?.articleId ?? params.articleId,
    eventId: conversation?.eventId ?? params.eventId,
    reportedAnswerIds: conversation?.reportedMessageIds ?? [],
    exchanges,
    isAnswering,
    sendQuestion,
    retryExchange,
  };
}
