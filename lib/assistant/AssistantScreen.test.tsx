import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import { AssistantScreen } from './AssistantScreen';
import { AssistantServer, buildConversation } from './testing/assistant-server';
import {
  completeAnswer,
  pressButton,
  renderAssistant,
  sendQuestion,
} from './testing/render-assistant';

let server: AssistantServer;

beforeEach(() => {
  server = new AssistantServer();
});

describe('asking', () => {
  it('asks a guest to sign in', async () => {
    const app = await renderApp(<AssistantScreen />, { server });

    await pressButton('Iniciar sesión');

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('sends a suggested question', async () => {
    await renderAssistant(server);

    await pressButton('¿Cómo funciona una orden limitada?');

    expect(server.listQuestionBodies()).toMatchObject([
      { text: '¿Cómo funciona una orden limitada?' },
    ]);
  });

  it('continues the conversation that the first answer started', async () => {
    await renderAssistant(server);
    await sendQuestion('Primera');
    await completeAnswer(server, 'Lista.');

    await sendQuestion('Segunda');

    expect(server.listQuestionBodies()[1]?.conversationId).toBe('conversation-0');
  });

  it.each(['articleId', 'eventId'])('attaches the %s of the address', async (name) => {
    await renderAssistant(server, { initialUrl: `/assistant?${name}=attached-id` });

    await sendQuestion('¿Qué significa?');

    expect(server.listQuestionBodies()).toMatchObject([{ [name]: 'attached-id' }]);
  });

  it('returns a question to the composer when another device deleted the conversation', async () => {
    server.conversations = [buildConversation('saved', 'Primera')];
    await renderAssistant(server, { initialUrl: '/assistant?conversationId=saved' });
    await screen.findByText('Respuesta guardada.');
    server.conversations = [];
    server.onStream('/assistant/messages', () => {
      throw createErrorReply(404, 'conversation_not_found');
    });

    await sendQuestion('Segunda');

    await screen.findByText('¿Qué quieres entender?');
    expect(screen.getByLabelText('Tu pregunta')).toHaveDisplayValue('Segunda');
  });

  it('drops the messages and the attachment for a new conversation', async () => {
    await renderAssistant(server, { initialUrl: '/assistant?articleId=attached-id' });
    await sendQuestion('Primera');
    await completeAnswer(server, 'Lista.');

    await pressButton('Nueva conversación');
    await sendQuestion('Segunda');

    expect(screen.queryByText('Primera')).toBeNull();
    expect(server.listQuestionBodies()[1]).toEqual({
      text: 'Segunda',
      clientMessageId: expect.any(String),
    });
  });
});

describe('the composer', () => {
  it('accepts 500 characters and counts an emoji as one', async () => {
    await renderAssistant(server);

    fireEvent.changeText(await screen.findByLabelText('Tu pregunta'), '📈'.repeat(500));

    expect(screen.getByText('500/500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enviar pregunta' })).toBeEnabled();
  });

  it.each([
    ['501 characters', 'a'.repeat(501)],
    ['only spaces', ' \n '],
  ])('does not send %s', async (_description, text) => {
    await renderAssistant(server);

    await sendQuestion(text);

    expect(server.listQuestionBodies()).toEqual([]);
    expect(screen.getByLabelText('Tu pregunta')).toHaveDisplayValue(text, {
      trim: false,
      collapseWhitespace: false,
    });
  });

  it.each(['', 'Hola'])('sets no line count, which Android would keep, for "%s"', async (text) => {
    await renderAssistant(server);

    fireEvent.changeText(await screen.findByLabelText('Tu pregunta'), text);

    expect(screen.getByLabelText('Tu pregunta')).not.toHaveProp('numberOfLines');
  });

  it('is disabled offline', async () => {
    await renderAssistant(server);

    await act(async () => server.setOffline(true));

    expect(screen.getByLabelText('Tu pregunta')).toBeDisabled();
  });

  it('updates the questions left after an answer', async () => {
    await renderAssistant(server);
    await screen.findByText('Te quedan 5 preguntas hoy');
    await sendQuestion('Hola');
    server.quota.remaining = 1;

    await completeAnswer(server, 'Hola.');

    expect(await screen.findByText('Te queda 1 pregunta hoy')).toBeOnTheScreen();
  });
});

describe('the AI notice', () => {
  it('sends nothing and keeps the draft when declined', async () => {
    await renderAssistant(server, { hasConsent: false });
    await sendQuestion('Hola');

    await pressButton('Ahora no');

    expect(server.listQuestionBodies()).toEqual([]);
    expect(screen.getByLabelText('Tu pregunta')).toHaveDisplayValue('Hola');
  });

  it('is shown only once', async () => {
    await renderAssistant(server, { hasConsent: false });
    await sendQuestion('Primera');
    await pressButton('Aceptar y enviar');
    await completeAnswer(server, 'Lista.');

    await sendQuestion('Segunda');

    expect(server.listQuestionBodies()).toMatchObject([{ text: 'Primera' }, { text: 'Segunda' }]);
  });
});

describe('the daily limit', () => {
  it('blocks a free reader and offers the paywall', async () => {
    server.quota.remaining = 0;
    const app = await renderAssistant(server);
    await screen.findByText('Usaste tus 5 preguntas de hoy');

    await sendQuestion('Sexta');
    await pressButton('Ver planes Premium');

    expect(server.listQuestionBodies()).toEqual([]);
    expect(app.getPathname()).toBe('/paywall');
  });

  it('tells a member to come back tomorrow', async () => {
    server.quota = { ...server.quota, isPremium: true, limit: 100, remaining: 0 };
    await renderAssistant(server);

    expect(await screen.findByText(/^Vuelve mañana/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ver planes Premium' })).toBeNull();
  });

  it('keeps the question and offers the paywall when another device used the limit', async () => {
    server.onStream('/assistant/messages', () => {
      server.quota.remaining = 0;
      throw createErrorReply(429, 'question_limit_reached');
    });
    await renderAssistant(server);

    await sendQuestion('Sexta');

    expect(await screen.findByRole('button', { name: 'Ver planes Premium' })).toBeOnTheScreen();
    expect(screen.getByText('Sexta')).toBeOnTheScreen();
  });

  it('unblocks after the reset without leaving the screen', async () => {
    server.quota.remaining = 0;
    await renderAssistant(server);
    await screen.findByText('Usaste tus 5 preguntas de hoy');
    server.quota.remaining = 5;

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await screen.findByText('Te quedan 5 preguntas hoy')).toBeOnTheScreen();
  });
});

it('offers the glossary when no model is configured', async () => {
  server.quota.isAvailable = false;
  const app = await renderAssistant(server);

  await pressButton('Abrir el glosario');

  expect(app.getPathname()).toBe('/glossary');
});

describe('reporting an answer', () => {
  async function submitReport() {
    server.conversations = [buildConversation('saved', '¿Qué es esto?')];
    await renderAssistant(server, { initialUrl: '/assistant?conversationId=saved' });
    await pressButton('Reportar respuesta');
    await userEvent.press(screen.getByRole('radio', { name: 'Es ofensiva o inapropiada' }));
    await pressButton('Enviar reporte');
  }

  it('sends the reason and marks the answer', async () => {
    server.on('put', '/assistant/messages/{messageId}/report', () => {
      server.conversations[0]?.reportedMessageIds.push('saved-answer');
      return undefined;
    });

    await submitReport();

    await waitFor(() => expect(screen.getByLabelText('Respuesta reportada')).toBeOnTheScreen());
    expect(server.getRequests('put', '/assistant/messages/{messageId}/report')).toMatchObject([
      { path: { messageId: 'saved-answer' }, body: { reason: 'offensive' } },
    ]);
  });

  it("shows the server's message when it fails", async () => {
    server.on('put', '/assistant/messages/{messageId}/report', () => {
      throw createErrorReply(404, 'not_found', 'Esta respuesta ya no existe.');
    });

    await submitReport();

    expect(await screen.findByText('Esta respuesta ya no existe.')).toBeOnTheScreen();
  });
});
