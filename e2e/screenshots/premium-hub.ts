import type { Page } from 'playwright-core';

import { failRequests, setOffline, stallRequests } from '../support/network';
import type { Scene } from '../support/scene';

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).first().click();

function createMemberScene(name: string, path: string, options: Partial<Scene> = {}): Scene {
  return { name, path, login: 'premium', ...options };
}

function answerWithNoItems(path: string): Scene['beforeLoad'] {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return async (page, garita) => {
    await page.route(`${garita.apiUrl}${path}*`, (route) =>
      route.fulfill({ headers, json: { items: [], nextCursor: null } }),
    );
  };
}

export const scenes: Scene[] = [
  createMemberScene('lesson', '/course', {
    prepare: async (page) => {
      await pressButton(page, 'Qué es el mercado');
      await page.getByRole('button', { name: /Completar y seguir|Siguiente lección/ }).click();
      await page.getByText('Lección 2 de 12').waitFor();
    },
  }),
  createMemberScene('hub', '/premium'),
  createMemberScene('course', '/course'),
  createMemberScene('mentorship-denied', '/mentorship', {
    prepare: (page) => pressButton(page, 'Agendar'),
  }),
  { name: 'hub-guest', path: '/premium' },
  createMemberScene('support', '/support'),
  createMemberScene('support-empty', '/support', {
    beforeLoad: answerWithNoItems('/support/tickets'),
  }),
  createMemberScene('ticket-invalid', '/support/new', {
    prepare: async (page) => {
      await page.getByRole('textbox', { name: 'Mensaje' }).fill('Hola');
      await pressButton(page, 'Enviar');
    },
  }),
  createMemberScene('ticket-offline', '/support/new', {
    prepare: async (page) => {
      await page.getByRole('textbox', { name: 'Asunto' }).fill('Duda sobre el swap');
      await setOffline(page, true);
    },
  }),
  createMemberScene('mentorship-empty', '/mentorship', {
    beforeLoad: answerWithNoItems('/mentorship-sessions'),
  }),
  createMemberScene('hub-loading', '/premium', {
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/course'),
  }),
  createMemberScene('hub-error', '/premium', {
    beforeLoad: (page, garita) => failRequests(page, garita, '/course'),
  }),
  { name: 'console-lessons', consolePath: '/console/lesson/list' },
  {
    name: 'console-lesson',
    consolePath: '/console/lesson/list',
    prepare: (page) => page.getByRole('link', { name: 'Pips, lotes y spread' }).click(),
  },
  { name: 'console-modules', consolePath: '/console/course-module/list' },
  { name: 'console-mentorship', consolePath: '/console/mentorship-session/create' },
  { name: 'console-hub', consolePath: '/console/hub' },
  { name: 'console-tickets', consolePath: '/console/support-ticket/list' },
  {
    name: 'console-ticket',
    consolePath: '/console/support-ticket/list',
    prepare: (page) => page.getByRole('link', { name: 'Valor del pip' }).click(),
  },
];
