import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Schemas } from '@/lib/api/api-types';
import { STALL_TIMEOUT_MS } from '@/lib/api/event-stream';
import * as textModule from '@/lib/components/Text';
import { createErrorReply } from '@/lib/testing/fake-server';

import { AssistantServer, buildConversation } from './testing/assistant-server';
import {
  completeAnswer,
  pressButton,
  renderAssistant,
  sendDelta,
  sendQuestion,
} from './testing/render-assistant';

const SAVED_URL = '/assistant?conversationId=saved';

let server: AssistantServer;

beforeEach(() => {
  server = new AssistantServer();
});

afterEach(() => jest.restoreAllMocks());

async function startAnswer() {
  await renderAssistant(server);
  await sendQuestion('¿Qué es un pip?');
}

describe('a streamed answer', () => {
  it('grows as deltas arrive', async () => {
    await startAnswer();

    await sendDelta(server, 'Es una ');
    await sendDelta(server, 'unidad');

    expect(screen.getByText('Es una unidad')).toBeOnTheScreen();
  });

  it('survives a character split across chunks', async () => {
    await startAnswer();
    const bytes = new TextEncoder().encode('data: {"type":"delta","text":"inflación 📈"}\r\n\r\n');

    await act(async () => {
      bytes.forEach((byte) => server.answerStream?.sendBytes(Uint8Array.of(byte)));
      await jest.advanceTimersByTimeAsync(0);
    });

    expect(await screen.findByText('inflación 📈')).toBeOnTheScreen();
  });

  it('re-renders only its own message for a token', async () => {
    const textSpy = jest.spyOn(textModule, 'Text');
    server.conversations = [buildConversation('saved', 'Anterior')];
    await renderAssistant(server, { initialUrl: SAVED_URL });
    await screen.findByText('Respuesta guardada.');
    await sendQuestion('Nueva');
    await sendDelta(server, 'Es una ');
    textSpy.mockClear();

    await sendDelta(server, 'unidad');

    // One paragraph and its one span.
    const renderedChildren = textSpy.mock.calls.map(([props]) => props.children);
    expect(renderedChildren).toEqual([expect.any(Array), 'Es una unidad']);
  });

  it('ends with the disclaimer', async () => {
    await startAnswer();

    await completeAnswer(server, 'Una unidad.');

    expect(screen.getByText(/No es asesoría financiera/)).toBeOnTheScreen();
  });

  it('shows HTML as text', async () => {
    await startAnswer();

    await completeAnswer(server, '<b>hola</b>');

    expect(screen.getByText('<b>hola</b>')).toBeOnTheScreen();
  });

  it('offers the definitions of its terms', async () => {
    await startAnswer();
    await completeAnswer(server, 'Un **pip** es pequeño.');

    await pressButton('Definición de Pip');

    expect(screen.getByText('Unidad de movimiento.')).toBeOnTheScreen();
  });

  it('ignores an unknown event', async () => {
    await startAnswer();

    await act(async () => server.answerStream?.send({ type: 'citation' }));
    await completeAnswer(server, 'Una unidad.');

    expect(screen.getByText('Una unidad.')).toBeOnTheScreen();
  });

  it('appears when it finishes on another device', async () => {
    server.conversations = [buildConversation('saved', 'Hola', { status: 'streaming' })];
    await renderAssistant(server, { initialUrl: SAVED_URL });
    await screen.findByLabelText('Escribiendo la respuesta');
    server.conversations = [buildConversation('saved', 'Hola')];

    await act(() => jest.advanceTimersByTimeAsync(3_000));

    expect(await screen.findByText('Respuesta guardada.')).toBeOnTheScreen();
  });
});

describe('a failed answer', () => {
  it.each([
    ['is dropped', async () => server.answerStream?.fail()],
    ['ends early', async () => server.answerStream?.close()],
    ['stalls', () => jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)],
  ])('offers a retry when the stream %s', async (_description, interruptStream) => {
    await startAnswer();
    await sendDelta(server, 'Es una ');

    await act(interruptStream);

    expect(await screen.findByRole('button', { name: 'Reintentar' })).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    await startAnswer();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await act(async () => server.answerStream?.fail());

    await screen.findByRole('button', { name: 'Reintentar' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'La respuesta se interrumpió.',
    );
  });

  it("shows the error event's message", async () => {
    await startAnswer();

    await act(async () => {
      server.answerStream?.send({
        type: 'error',
        code: 'model_failed',
        message: 'No se descontó.',
      });
      server.answerStream?.close();
    });

    expect(await screen.findByText('No se descontó.')).toBeOnTheScreen();
  });

  it('is retried under the same id, without a second question', async () => {
    await startAnswer();
    await sendDelta(server, 'Es una ');
    await act(async () => server.answerStream?.close());

    await pressButton('Reintentar');
    await completeAnswer(server, 'Una unidad.');

    const [firstBody, retryBody] = server.listQuestionBodies();
    expect(retryBody?.clientMessageId).toBe(firstBody?.clientMessageId);
    expect(screen.getAllByText('¿Qué es un pip?')).toHaveLength(1);
    expect(screen.getByText('Una unidad.')).toBeOnTheScreen();
  });

  it.each(['failed', 'unknown_status'])('can be retried when stored as %s', async (status) => {
    server.quota.remaining = 0;
    server.conversations = [
      buildConversation('saved', 'Hola', { status: status as Schemas['MessageStatus'] }),
    ];
    await renderAssistant(server, { initialUrl: SAVED_URL });

    await pressButton('Reintentar');

    expect(server.listQuestionBodies()).toMatchObject([{ clientMessageId: 'saved-question' }]);
  });

  it('is sent as a new question once its retries are used up', async () => {
    server.conversations = [buildConversation('saved', 'Hola', { status: 'failed' })];
    server.onStream('/assistant/messages', () => {
      throw createErrorReply(409, 'retry_limit_reached');
    });
    await renderAssistant(server, { initialUrl: SAVED_URL });
    await pressButton('Reintentar');

    await pressButton('Enviar de nuevo');

    const [retryBody, newBody] = server.listQuestionBodies();
    expect(newBody?.text).toBe('Hola');
    expect(newBody?.clientMessageId).not.toBe(retryBody?.clientMessageId);
  });
});

describe('a stored message of an unknown role', () => {
  it.each([0, 1, 2])('shows with the others at index %i', async (index) => {
    const conversation = buildConversation('saved', 'Pregunta guardada');
    const message = { ...conversation.messages[1], id: 'note', role: 'editor', text: 'Una nota.' };
    conversation.messages.splice(index, 0, message);
    server.conversations = [conversation];

    await renderAssistant(server, { initialUrl: '/assistant?conversationId=saved' });

    expect(await screen.findByText('Una nota.')).toBeOnTheScreen();
    expect(screen.getByText('Pregunta guardada')).toBeOnTheScreen();
    expect(screen.getByText('Respuesta guardada.')).toBeOnTheScreen();
  });
});
