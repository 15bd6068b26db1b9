import { router } from 'expo-router';

import type { Schemas } from '@/lib/api/api-types';

import type { Course } from './course-queries';

export type Lesson = Schemas['LessonContent'] & { moduleNumber: number };

/** Every lesson, in the order of the course. */
export function listLessons(course: Course): Lesson[] {
  return course.modules.flatMap(({ lessons }, index) =>
    lessons.map((lesson) => ({ ...lesson, moduleNumber: index + 1 })),
  );
}

export function openLesson(id: string): void {
  router.navigate({ pathname: '/lessons/[id]', params: { id } });
}
