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
  /** Null for a reply that follows no question, which only a newer server sends. */
  question: string | null;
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

/** Pairs each question with the message after it. A message of any other role is a reply. */
export function createExchanges(messages: Message[]): Exchange[] {
  return messages.flatMap((message, index): Exchange[] => {
    const { id, role, text } = message;
    if (role === 'user') {
      const nextMessage = messages[index + 1];
      const reply = nextMessage?.role === 'user' ? undefined : nextMessage;
      return [{ id, question: text, answer: createAnswer(reply) }];
    }
    const isPaired = messages[index - 1]?.role === 'user';
    return isPaired ? [] : [{ id, question: null, answer: { status: 'done', id, text } }];
  });
}

/** Replaces the exchanges that have the same id in place, and appends the rest. */
export function mergeExchanges(exchanges: Exchange[], newerExchanges: Exchange[]): Exchange[] {
  const entries = [...exchanges, ...newerExchanges].map(
    (exchange) => [exchange.id, exchange] as const,
  );
  return [...new Map(entries).values()];
}
