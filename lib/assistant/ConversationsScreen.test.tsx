import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createErrorReply } from '@/lib/testing/fake-server';

import { AssistantServer, buildConversation } from './testing/assistant-server';
import { pressButton, renderAssistant } from './testing/render-assistant';

let server: AssistantServer;

beforeEach(() => {
  server = new AssistantServer();
  server.conversations = [buildConversation('saved', '¿Qué es el spread?')];
});

async function openConversations(initialUrl = '/assistant') {
  const app = await renderAssistant(server, { initialUrl });
  await pressButton('Conversaciones');
  return app;
}

async function deleteConversation() {
  await pressButton('Eliminar conversación: ¿Qué es el spread?');
  await pressButton('Eliminar');
}

describe('ConversationsScreen', () => {
  it('opens a conversation in the chat', async () => {
    await openConversations();

    await pressButton(/^¿Qué es el spread\?/);

    expect(await screen.findByText('Respuesta guardada.')).toBeOnTheScreen();
  });

  it('does not hold its rows in place, which would hide a newer conversation', async () => {
    await openConversations();
    await screen.findByText('¿Qué es el spread?');

    const scrollView = screen.UNSAFE_getByType(FlashList).findByType(ScrollView);

    expect(scrollView.props.maintainVisibleContentPosition).toBeUndefined();
  });

  it('shows the empty state after the last deletion', async () => {
    await openConversations();

    await deleteConversation();

    expect(await screen.findByText('Haz tu primera pregunta')).toBeOnTheScreen();
    expect(server.conversations).toEqual([]);
  });

  it('resets the chat that showed the deleted conversation', async () => {
    const app = await openConversations('/assistant?conversationId=saved');
    await deleteConversation();

    await pressButton('Volver');

    expect(await screen.findByText('¿Qué quieres entender?')).toBeOnTheScreen();
    expect(app.getSearchParams()).toEqual({});
  });

  it('removes a conversation that another device already deleted', async () => {
    await openConversations();
    await screen.findByText('¿Qué es el spread?');
    server.conversations = [];

    await deleteConversation();

    expect(await screen.findByText('Haz tu primera pregunta')).toBeOnTheScreen();
  });

  it('keeps the conversation and explains a failed deletion', async () => {
    server.on('delete', '/assistant/conversations/{conversationId}', () => {
      throw createErrorReply(500, 'internal_error', 'Algo falló.');
    });
    await openConversations();

    await deleteConversation();

    expect(await screen.findByText('Algo falló.')).toBeOnTheScreen();
    expect(screen.getByText('¿Qué es el spread?')).toBeOnTheScreen();
  });

  it('keeps the list and disables deletion offline', async () => {
    await openConversations();
    await screen.findByText('¿Qué es el spread?');

    await act(async () => server.setOffline(true));

    expect(screen.getByRole('button', { name: /^Eliminar conversación/ })).toBeDisabled();
  });
});
