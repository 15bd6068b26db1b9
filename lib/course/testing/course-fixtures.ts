import type { Schemas } from '@/lib/api/api-types';
import {
  buildPremiumEntitlement,
  createBillingServer,
} from '@/lib/billing/testing/billing-fixtures';
import type { FakeServer } from '@/lib/testing/fake-server';

import type { Course, Mentorship } from '../course-queries';

function buildLesson(id: string, title: string, videoUrl: string | null = null) {
  return { id, title, videoUrl, order: 1, durationMin: 5, body: `<p>${title}</p>` };
}

export const COURSE: Course = {
  id: 'course',
  title: 'Curso de forex',
  modules: [
    {
      id: 'basics',
      title: 'Fundamentos',
      lessons: [buildLesson('pips', 'Pips', '/course/videos/1')],
    },
    { id: 'risk', title: 'Riesgo', lessons: [buildLesson('stop', 'El stop')] },
  ],
};

export const MENTORSHIP: Mentorship = {
  id: 'mentorship',
  topic: 'Gestión del riesgo',
  startsAt: '2027-01-14T23:00:00Z',
  endsAt: '2027-01-15T00:00:00Z',
  durationMin: 60,
  joinUrl: 'https://example.com/sesion',
};

/** A server whose member has completed the lessons of completedIds. */
export function createCourseServer(
  completedIds: string[] = [],
  entitlement = buildPremiumEntitlement(),
): FakeServer {
  let progress: Schemas['ProgressEntry'][] = completedIds.map((lessonId) => ({
    lessonId,
    completed: true,
    updatedAt: '2027-01-01T00:00:00Z',
  }));
  return createBillingServer(entitlement)
    .on('get', '/course', () => COURSE)
    .on('get', '/course/progress', () => ({ items: progress, nextCursor: null }))
    .on('patch', '/course/progress', ({ body }) => {
      progress = [...body.items, ...progress];
      return { items: progress, nextCursor: null };
    })
    .on('get', '/mentorship-sessions', () => ({ items: [MENTORSHIP], nextCursor: null }))
    .on('get', '/community/invite', () => ({ url: 'https://example.com/comunidad' }));
}
