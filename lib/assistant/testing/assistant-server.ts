import type { Schemas } from '@/lib/api/api-types';
import { buildEntry } from '@/lib/glossary/testing/build-entry';
import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';
import type { FakeStream } from '@/lib/testing/fake-stream';

type Conversation = Schemas['ConversationDetail'];

const CREATED_AT = '2027-01-13T13:00:00Z';

export function buildConversation(
  id: string,
  question: string,
  answer: Partial<Schemas['ConversationMessage']> = {},
): Conversation {
  const common = { status: 'done', isRefusal: false, createdAt: CREATED_AT } as const;
  return {
    id,
    title: question,
    articleId: null,
    eventId: null,
    createdAt: CREATED_AT,
    lastQuestionAt: CREATED_AT,
    reportedMessageIds: [],
    messages: [
      { ...common, id: `${id}-question`, role: 'user', text: question },
      { ...common, id: `${id}-answer`, role: 'assistant', text: 'Respuesta guardada.', ...answer },
    ],
  };
}

/** Serves the assistant's routes. An answer sends its start event and then waits for the test. */
export class AssistantServer extends FakeServer {
  conversations: Conversation[] = [];
  answerStream: FakeStream | undefined;
  quota: Schemas['QuestionQuota'] = {
    isAvailable: true,
    isPremium: false,
    limit: 5,
    premiumLimit: 100,
    count: 0,
    remaining: 5,
    resetsAt: '2027-01-14T04:00:00Z',
  };

  constructor() {
    super();
    this.on('get', '/glossary', () => ({
      items: [buildEntry('Pip', { definition: 'Unidad de movimiento.' })],
    }));
    this.on('get', '/assistant/usage', () => this.quota);
    this.on('get', '/assistant/conversations', () => ({
      items: this.conversations,
      nextCursor: null,
    }));
    this.on('get', '/assistant/conversations/{conversationId}', ({ path }) =>
      this.getConversation(path.conversationId),
    );
    this.on('delete', '/assistant/conversations/{conversationId}', ({ path }) => {
      const conversation = this.getConversation(path.conversationId);
      this.conversations = this.conversations.filter((other) => other !== conversation);
      return undefined;
    });
    this.onStream('/assistant/messages', ({ body }, stream) => {
      const conversationId = body.conversationId ?? `conversation-${this.conversations.length}`;
      if (!body.conversationId) {
        this.conversations.push({ ...buildConversation(conversationId, body.text), messages: [] });
      }
      this.answerStream = stream;
      const questionId = body.clientMessageId;
      stream.send({ type: 'start', conversationId, questionId, answerId: `${questionId}-answer` });
    });
  }

  listQuestionBodies() {
    return this.getRequests('post', '/assistant/messages').map(({ body }) => body);
  }

  private getConversation(id: string | undefined): Conversation {
    const conversation = this.conversations.find((candidate) => candidate.id === id);
    if (!conversation) throw createErrorReply(404, 'conversation_not_found');
    return conversation;
  }
}
