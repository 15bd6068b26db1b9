import type { Schemas } from '@/lib/api/api-types';

import { StreamedText } from './streamed-text';

export type Rejection = 'conversationDeleted' | 'sessionEnded';

export type Answer =
  | { status: 'streaming'; streamedText: StreamedText }
  | { status: 'done'; id: string; text: string }
  | {
      status: 'failed';
      errorMessage?: string;
      requiresNewQuestion?: boolean;
      /** Set when the server stored no question and this chat is about to close. */
      rejection?: Rejection;
    };

/** A question and its answer. The id is the question's. */
export interface Exchange {
  id: string;
  question: string;
  answer: Answer;
}

type Message = Schemas['ConversationMessage'];

function createAnswer(message: Message | undefined): Answer {
  switch (message?.status) {
    case 'done':
      return { status: 'done', id: message.id, text: message.text };
    case 'pending':
    case 'streaming':
      return { status: 'streaming', streamedText: new StreamedText() };
    default:
      return { status: 'failed' };
  }
}

export function createExchanges(messages: Message[]): Exchange[] {
  return messages.flatMap((message, index) =>
    message.role === 'user'
      ? [{ id: message.id, question: message.text, answer: createAnswer(messages[index + 1]) }]
      : [],
  );
}

/** Replaces the exchanges that have the same id in place, and appends the rest. */
export function mergeExchanges(exchanges: Exchange[], newerExchanges: Exchange[]): Exchange[] {
  const entries = [...exchanges, ...newerExchanges].map(
    (exchange) => [exchange.id, exchange] as const,
  );
  return [...new Map(entries).values()];
}
