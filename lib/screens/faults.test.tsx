// e2e/faults.test.ts reads every screen and sheet under each fault. These tests cover the writes,
// the streams and the onboarding, where fake timers make a timeout instant.
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/lib/account/testing/forms';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/event-stream';
import { buildArticle, FakeArticleServer } from '@/lib/articles/testing/articles';
import { AssistantServer, buildConversation } from '@/lib/assistant/testing/assistant-server';
import { consentSetting } from '@/lib/assistant/use-ai-consent';
import { buildPremiumEntitlement } from '@/lib/billing/testing/billing-fixtures';
import { buildQuote } from '@/lib/markets/testing/market-data';
import { writeStoredValue } from '@/lib/storage/stored-value';
import { launchApp } from '@/lib/testing/render-app';
import { buildUser, STORED_TOKEN } from '@/lib/testing/session';

const PASSWORD = 'correct horse';
const EMAIL_FIELD = { Correo: 'ana@example.com' };
const MAX_RETRY_DELAY_MS = 30_000;
const user = buildUser();
const article = buildArticle();

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const FAULTS = [
  {
    name: 'absent',
    setFault: (server, isActive) => server.setUnreachable(isActive),
    message: /^No pudimos conectar/,
    delayMs: 0,
  },
  {
    name: 'slow',
    setFault: (server, isActive) => server.setStalled(isActive),
    message: /^El servidor tardó demasiado/,
    delayMs: REQUEST_TIMEOUT_MS,
  },
];

/** `retry` repeats the write where pressing `button` again does not. */
const WRITES = [
  {
    route: ['post', '/auth/sign-in'],
    initialUrl: '/sign-in',
    fields: { ...EMAIL_FIELD, Contraseña: PASSWORD },
    button: 'Iniciar sesión',
  },
  {
    route: ['post', '/auth/sign-up'],
    initialUrl: '/sign-up',
    fields: { ...EMAIL_FIELD, Contraseña: PASSWORD },
    button: 'Crear cuenta',
  },
  {
    route: ['post', '/auth/reset-code'],
    initialUrl: '/reset-password',
    fields: EMAIL_FIELD,
    button: 'Enviar código',
  },
  {
    route: ['post', '/auth/reset-password'],
    initialUrl: '/reset-code?email=ana@example.com',
    fields: { Código: '123456', 'Contraseña nueva': PASSWORD },
    button: 'Guardar contraseña',
  },
  {
    route: ['put', '/me/password'],
    initialUrl: '/change-password',
    fields: { 'Contraseña actual': 'old', 'Contraseña nueva': PASSWORD },
    button: 'Guardar contraseña',
  },
  {
    route: ['delete', '/me'],
    initialUrl: '/delete-account',
    fields: { Contraseña: PASSWORD },
    button: 'Eliminar mi cuenta',
  },
  {
    route: ['patch', '/me'],
    initialUrl: '/profile',
    prepare: () => pressButton(/^Nombre/),
    fields: { Nombre: 'Ana María' },
    button: 'Guardar',
  },
  {
    route: ['post', '/support/tickets'],
    initialUrl: '/support/new',
    fields: { Asunto: 'Duda', Mensaje: '¿Dónde veo mi progreso?' },
    button: 'Enviar',
  },
  {
    route: ['post', '/assistant/messages'],
    initialUrl: '/assistant',
    prepare: () => fillFields({ 'Tu pregunta': '¿Qué es un pip?' }),
    button: 'Enviar pregunta',
    retry: () => pressButton('Reintentar'),
  },
  {
    route: ['put', '/assistant/messages/{messageId}/report'],
    initialUrl: '/assistant?conversationId=saved',
    async prepare() {
      await pressButton('Reportar respuesta');
      fireEvent.press(screen.getByRole('radio', { name: 'Otro motivo' }));
    },
    button: 'Enviar reporte',
  },
  {
    route: ['delete', '/assistant/conversations/{conversationId}'],
    initialUrl: '/conversations',
    prepare: () => pressButton(/^Eliminar conversación/),
    button: 'Eliminar',
    async retry() {
      await pressButton(/^Eliminar conversación/);
      await pressButton('Eliminar');
    },
  },
  {
    route: ['put', '/me/bookmarks/{articleId}'],
    initialUrl: `/articles/${article.id}`,
    prepare: () => screen.findByText(article.title),
    button: 'Guardar artículo',
  },
];

function createServer() {
  const server = new AssistantServer()
    .on('get', '/me/entitlement', () => buildPremiumEntitlement())
    .on('get', '/articles/{id}', () => article);
  server.conversations = [buildConversation('saved', '¿Qué es el spread?')];
  return server;
}

describe.each(FAULTS)('with a server that is $name', ({ setFault, message, delayMs }) => {
  it.each(WRITES)(
    '$route shows the cause, loses nothing and can be repeated',
    async ({ route, initialUrl, prepare, fields = {}, button, retry }) => {
      await writeStoredValue(consentSetting.key, [user.id]);
      const { server, services } = await launchApp({ server: createServer(), user, initialUrl });
      await prepare?.();
      await fillFields(fields);

      // The app has not noticed the fault yet, so the button is still enabled.
      const submitButton = await screen.findByRole('button', { name: button });
      setFault(server, true);
      await fireEventAsync.press(submitButton);
      await advanceTime(delayMs);

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(await services.tokenStore.getToken()).toBe(STORED_TOKEN);
      for (const [label, value] of Object.entries(fields)) {
        expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
      }

      setFault(server, false);
      await advanceTime(MAX_RETRY_DELAY_MS);
      await (retry ? retry() : pressButton(button));

      await waitFor(() => expect(server.getRequests(...route)).toHaveLength(1));
    },
  );

  it('a fresh install completes the onboarding, and loads Home when the server returns', async () => {
    const server = new FakeArticleServer([article]);
    setFault(server, true);
    await launchApp({ server, isOnboarded: false });

    await pressButton('Saltar');
    await pressButton('Entendido');
    await pressButton('Activar notificaciones');
    await advanceTime(delayMs);
    await screen.findByText('Nada guardado todavía');
    setFault(server, false);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(await screen.findByText(article.title)).toBeOnTheScreen();
  });
});

describe('the update stream', () => {
  const sendText = (stream, text) => stream.sendBytes(new TextEncoder().encode(text));
  const tick = { symbol: 'XAUUSD', price: '2690.5', changePct: '1', asOf: '2099-01-01T00:00:00Z' };

  it.each([
    ['an unknown type', (stream) => stream.send({ type: 'future_value' })],
    [
      'an unknown category',
      (stream) => stream.send({ type: 'articles', articleId: 'new', category: 'future_value' }),
    ],
    [
      'an unknown symbol',
      (stream) => stream.send({ type: 'quotes', quotes: [{ ...tick, symbol: 'FUTURE' }] }),
    ],
    ['data that is not JSON', (stream) => sendText(stream, 'data: <h1>Bad Gateway</h1>\n\n')],
    [
      'a connection that drops inside an event',
      (stream) => {
        sendText(stream, 'data: {"type":"quo');
        stream.fail();
      },
    ],
  ])('delivers quotes after %s', async (_description, injectFault) => {
    const server = new FakeArticleServer([article]);
    server.on('get', '/markets/quotes', () => ({ items: [buildQuote()] }));
    await launchApp({ server });
    await screen.findByText('2,684.30');

    await act(async () => server.getUpdateStreams().forEach(injectFault));
    await advanceTime(MAX_RETRY_DELAY_MS);
    await act(async () => server.sendUpdate({ type: 'quotes', quotes: [tick] }));

    expect(await screen.findByText('2,690.50')).toBeOnTheScreen();
  });
});
