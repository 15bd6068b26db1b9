import type { Page } from 'playwright-core';

import type { Schemas } from '../../lib/api/api-types';
import {
  askThroughApi,
  findReleasedEvent,
  submitFirstQuestion,
  submitQuestion,
  waitForAnswer,
} from '../support/assistant';
import type { Garita } from '../support/garita';
import { failRequests, setOffline, stallRequests } from '../support/network';
import type { Scene } from '../support/scene';

const QUESTION = '¿Por qué el IPC mueve la tasa real?';
const CHAT = { path: '/assistant', login: 'new' } as const;
const LIST = { path: '/conversations', login: 'new' } as const;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

async function showAnswer(page: Page, question = QUESTION): Promise<void> {
  await submitFirstQuestion(page, question);
  await waitForAnswer(page);
}

function readToken(page: Page): Promise<string> {
  return page.evaluate(() => localStorage.getItem('garita.token') ?? '');
}

async function showConversations(page: Page, garita: Garita): Promise<void> {
  const token = await readToken(page);
  const eventId = (await findReleasedEvent(garita)).id;
  const questions = [
    { text: '¿Qué es un pip?' },
    { text: '¿Qué mide este dato?', eventId },
    {
      text: '¿Cómo afecta la reestructuración de la deuda de la AEE a lo que pago de luz cada mes?',
    },
  ];
  await Promise.all(questions.map((body) => askThroughApi(garita, token, body)));
  await page.reload();
}

function overrideQuota(fields: Partial<Schemas['QuestionQuota']>): Scene['beforeLoad'] {
  return (page, garita) =>
    page.route(`${garita.apiUrl}/assistant/usage`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
}

export const scenes: Scene[] = [
  { name: 'welcome', ...CHAT },
  { name: 'consent', ...CHAT, prepare: (page) => submitQuestion(page, QUESTION) },
  {
    name: 'article',
    ...CHAT,
    async prepare(page, garita) {
      const { items } = await garita.requestApi<{ items: Schemas['ArticlePreview'][] }>(
        'GET',
        '/articles?kind=technical',
      );
      await page.goto(`/assistant?articleId=${items[0]?.id}`);
      await showAnswer(page);
    },
  },
  {
    name: 'event',
    ...CHAT,
    prepare: async (page, garita) =>
      page.goto(`/assistant?eventId=${(await findReleasedEvent(garita)).id}`),
  },
  {
    name: 'long-conversation',
    ...CHAT,
    async prepare(page) {
      await showAnswer(page);
      await submitQuestion(page, '¿Compro oro ahora?');
      await waitForAnswer(page, 1);
    },
  },
  { name: 'waiting', ...CHAT, prepare: (page) => submitFirstQuestion(page, 'Simula una espera') },
  {
    name: 'failed',
    ...CHAT,
    prepare: (page) => submitFirstQuestion(page, `Simula un fallo ${Date.now()}`),
  },
  {
    name: 'too-long',
    ...CHAT,
    prepare: (page) => page.getByRole('textbox').fill(`${QUESTION} `.repeat(15)),
  },
  {
    name: 'limit-free',
    ...CHAT,
    async prepare(page, garita) {
      await showAnswer(page);
      await overrideQuota({ remaining: 0 })?.(page, garita);
      await submitQuestion(page, '¿Qué es el spread?');
      await page.getByText('Usaste tus 5 preguntas').waitFor();
    },
  },
  {
    name: 'limit-premium',
    ...CHAT,
    beforeLoad: overrideQuota({ isPremium: true, limit: 100, remaining: 0 }),
  },
  {
    name: 'report',
    ...CHAT,
    async prepare(page) {
      await showAnswer(page);
      await pressButton(page, 'Reportar respuesta');
      await page.getByRole('radio').first().click();
    },
  },
  {
    name: 'offline',
    ...CHAT,
    async prepare(page) {
      await showAnswer(page);
      await setOffline(page, true);
    },
  },
  { name: 'unavailable', ...CHAT, beforeLoad: overrideQuota({ isAvailable: false }) },
  { name: 'signed-out', path: '/assistant' },
  {
    name: 'loading',
    ...CHAT,
    path: '/assistant?conversationId=pending',
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/assistant/conversations'),
  },
  {
    name: 'error',
    ...CHAT,
    path: '/assistant?conversationId=failed',
    beforeLoad: (page, garita) => failRequests(page, garita, '/assistant/conversations'),
  },
  { name: 'list', ...LIST, prepare: showConversations },
  {
    name: 'list-delete',
    ...LIST,
    async prepare(page, garita) {
      await showConversations(page, garita);
      await pressButton(page, /^Eliminar conversación/);
    },
  },
  { name: 'list-empty', ...LIST },
  {
    name: 'list-loading',
    ...LIST,
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/assistant/conversations'),
  },
  {
    name: 'list-error',
    ...LIST,
    beforeLoad: (page, garita) => failRequests(page, garita, '/assistant/conversations'),
  },
  {
    name: 'list-offline',
    ...LIST,
    async prepare(page, garita) {
      await showConversations(page, garita);
      await page.getByText('¿Qué es un pip?').waitFor();
      await setOffline(page, true);
    },
  },
  { name: 'list-signed-out', path: '/conversations' },
  {
    name: 'console-reports',
    consolePath: '/console/answer-reports',
    async prepare(page, garita) {
      const token = await garita.createToken('premium');
      const { answerId } = await askThroughApi(garita, token, { text: QUESTION });
      const body = { reason: 'incorrect' };
      await garita.requestApi('PUT', `/assistant/messages/${answerId}/report`, { token, body });
      await page.reload();
    },
  },
];
