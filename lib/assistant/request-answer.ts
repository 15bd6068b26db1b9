import type { ApiClient } from '@/lib/api/api-client';
import { getErrorMessage, hasErrorCode, isUnauthorized } from '@/lib/api/api-error';
import type { Schemas } from '@/lib/api/api-types';

import type { Answer, Rejection } from './exchange';
import type { StreamedText } from './streamed-text';

interface AnswerRequest {
  body: Schemas['QuestionRequest'];
  streamedText: StreamedText;
  onStart: (conversationId: string) => void;
}

/** Streams the answer into streamedText and resolves to its final state. It never rejects. */
export async function requestAnswer(
  api: ApiClient,
  { body, streamedText, onStart }: AnswerRequest,
): Promise<Answer> {
  let answerId = '';
  let finalAnswer: Answer | undefined;

  function handleEvent(event: Schemas['AnswerEvent']): void {
    switch (event.type) {
      case 'start':
        answerId = event.answerId;
        onStart(event.conversationId);
        break;
      case 'delta':
        streamedText.appendText(event.text);
        break;
      case 'done':
        finalAnswer = { status: 'done', id: answerId, text: streamedText.getText() };
        break;
      case 'error':
        finalAnswer = { status: 'failed', errorMessage: event.message };
        break;
    }
  }

  try {
    await api.streamEvents('/assistant/messages', { body, onEvent: handleEvent });
  } catch (error) {
    finalAnswer ??= {
      status: 'failed',
      errorMessage: getErrorMessage(error),
      requiresNewQuestion: hasErrorCode(error, 'retry_limit_reached'),
      rejection: findRejection(error),
    };
  }
  return finalAnswer ?? { status: 'failed' };
}

function findRejection(error: unknown): Rejection | undefined {
  if (isUnauthorized(error)) return 'sessionEnded';
  return hasErrorCode(error, 'conversation_not_found') ? 'conversationDeleted' : undefined;
}
