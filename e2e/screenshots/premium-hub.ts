import type { Page } from 'playwright-core';

import { failRequests, setOffline, stallRequests } from '../support/network';
import type { Scene } from '../support/scene';

const EMPTY_PAGE = { items: [], nextCursor: null };

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).first().click();

function createMemberScene(name: string, path: string, options: Partial<Scene> = {}): Scene {
  return { name, path, login: 'premium', ...options };
}

function stubResponse(path: string, json: object): Scene['beforeLoad'] {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return async (page, garita) => {
    await page.route(`${garita.apiUrl}${path}*`, (route) => route.fulfill({ headers, json }));
  };
}

/** The loading, error and offline scenes of the screen at `path`, which requests `apiPath`. */
function createStateScenes(name: string, path: string, apiPath: string): Scene[] {
  const stallQuery: Scene['beforeLoad'] = (page, garita) => stallRequests(page, garita, apiPath);
  return [
    createMemberScene(`${name}-loading`, path, { isLoading: true, beforeLoad: stallQuery }),
    createMemberScene(`${name}-error`, path, {
      beforeLoad: (page, garita) => failRequests(page, garita, apiPath),
    }),
    createMemberScene(`${name}-offline`, path, {
      beforeLoad: stallQuery,
      prepare: async (page) => {
        await page.getByRole('progressbar', { name: 'Cargando' }).first().waitFor();
        await setOffline(page, true);
      },
    }),
  ];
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
    beforeLoad: stubResponse('/support/tickets', EMPTY_PAGE),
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
    beforeLoad: stubResponse('/mentorship-sessions', EMPTY_PAGE),
  }),
  ...createStateScenes('hub', '/premium', '/course'),
  ...createStateScenes('course', '/course', '/course'),
  ...createStateScenes('lesson', '/lessons/unknown', '/course'),
  ...createStateScenes('mentorship', '/mentorship', '/mentorship-sessions'),
  ...createStateScenes('support', '/support', '/support/tickets'),
  createMemberScene('course-empty', '/course', {
    beforeLoad: stubResponse('/course', { title: 'Curso de forex', modules: [] }),
  }),
  createMemberScene('lesson-missing', '/lessons/unknown'),
  { name: 'course-locked', path: '/course', login: 'reader' },
  createMemberScene('ticket-discard', '/support', {
    prepare: async (page) => {
      await pressButton(page, 'Escribir a soporte');
      await page.getByRole('textbox', { name: 'Asunto' }).fill('Duda sobre el swap');
      await pressButton(page, 'Volver');
    },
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
