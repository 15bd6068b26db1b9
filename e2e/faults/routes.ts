import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../lib/api/api-types';
import type { Garita } from '../support/garita';

/** Ids of stored records, for the routes that take one. */
export type RecordIds = Awaited<ReturnType<typeof createRecords>>;

export interface AppRoute {
  /** The route's file under app/, without groups and extension. */
  name: string;
  getPath?: (ids: RecordIds) => string;
  tabName?: string;
  /** The button that opens the screen's sheet of server data. It may be missing under a fault. */
  sheetButtonName?: RegExp;
  /** Who opens it. The default is the member only. */
  visitors?: Visitor[];
}

export type Visitor = 'member' | 'guest';

export const APP_ROUTES: AppRoute[] = [
  { name: 'analysis', tabName: 'Análisis' },
  { name: 'calendar', tabName: 'Calendario' },
  { name: 'tools', tabName: 'Herramientas' },
  { name: 'index', tabName: 'Inicio', getPath: () => '/' },
  { name: 'articles/[id]', getPath: (ids) => `/articles/${ids.analysisId}` },
  { name: 'events/[id]', getPath: (ids) => `/events/${ids.eventId}` },
  { name: 'lessons/[id]', getPath: (ids) => `/lessons/${ids.lessonId}` },
  { name: 'assistant', getPath: (ids) => `/assistant?conversationId=${ids.conversationId}` },
  { name: 'assistant', getPath: (ids) => `/assistant?eventId=${ids.eventId}` },
  { name: 'chart', getPath: () => '/chart?symbol=XAUUSD', sheetButtonName: /^Instrumento/ },
  { name: 'support/index', getPath: () => '/support' },
  { name: '+not-found', getPath: () => '/unknown' },
  { name: 'alert-preferences' },
  { name: 'bookmarks' },
  { name: 'calculator', sheetButtonName: /^Instrumento/ },
  { name: 'change-password' },
  { name: 'conversations' },
  { name: 'course' },
  { name: 'delete-account' },
  { name: 'fed' },
  { name: 'glossary', sheetButtonName: /AEE/ },
  { name: 'mentorship' },
  { name: 'search' },
  { name: 'sentiment' },
  { name: 'support/new' },
  { name: 'paywall', visitors: ['member', 'guest'] },
  { name: 'premium', visitors: ['member', 'guest'] },
  { name: 'profile', visitors: ['member', 'guest'] },
  { name: 'reset-code', getPath: () => '/reset-code?email=ana@example.com', visitors: ['guest'] },
  { name: 'reset-password', visitors: ['guest'] },
  { name: 'sign-in', visitors: ['guest'] },
  { name: 'sign-up', visitors: ['guest'] },
];

/** Gives the premium account a bookmark, a ticket and a conversation, so that no list is empty. */
export async function createRecords(garita: Garita) {
  const token = await garita.createToken('premium');
  const getFirstId = async (path: string) =>
    (await garita.requestApi<{ items: { id: string }[] }>('GET', path, { token })).items[0]!.id;

  const analysisId = await getFirstId('/articles?kind=technical');
  await garita.requestApi('PUT', `/me/bookmarks/${analysisId}`, { token });
  await garita.requestApi('POST', '/support/tickets', {
    token,
    body: { id: randomUUID(), subject: 'Duda del curso', message: '¿Dónde veo mi progreso?' },
  });
  const answer = await fetch(`${garita.apiUrl}/assistant/messages`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ text: '¿Qué es un pip?', clientMessageId: randomUUID() }),
  });
  await answer.text();
  const course = await garita.requestApi<Schemas['CourseContent']>('GET', '/course', { token });

  return {
    analysisId,
    conversationId: await getFirstId('/assistant/conversations'),
    lessonId: course.modules[0]!.lessons[0]!.id,
    eventId: await garita.server.runSql(
      `SELECT e.id FROM economic_events e JOIN indicators i ON i.id = e.indicator_id
       WHERE e.status = 'released' AND i.type = 'CPI' ORDER BY e.datetime_utc DESC LIMIT 1`,
    ),
  };
}
