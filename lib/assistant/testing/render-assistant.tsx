import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { writeStoredValue } from '@/lib/storage/stored-value';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { AssistantScreen } from '../AssistantScreen';
import { ConversationsScreen } from '../ConversationsScreen';
import { consentSetting } from '../use-ai-consent';
import type { AssistantServer } from './assistant-server';

export async function renderAssistant(
  server: AssistantServer,
  { initialUrl = '/assistant', hasConsent = true } = {},
) {
  const user = buildUser();
  await writeStoredValue(consentSetting.key, hasConsent ? [user.id] : []);
  const routes = { conversations: ConversationsScreen };
  return renderApp(<AssistantScreen />, { server, user, route: 'assistant', initialUrl, routes });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function sendQuestion(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Tu pregunta'), text);
  await pressButton('Enviar pregunta');
}

export async function sendDelta(server: AssistantServer, text: string): Promise<void> {
  await act(async () => server.answerStream?.send({ type: 'delta', text }));
}

export async function completeAnswer(server: AssistantServer, text: string): Promise<void> {
  await sendDelta(server, text);
  await act(async () => {
    server.answerStream?.send({ type: 'done', isRefusal: false });
    server.answerStream?.close();
  });
}
