import * as v from 'valibot';

import { useSession } from '@/lib/account/use-session';
import { defineSetting, useSetting, useSettingAccessor } from '@/lib/storage/settings';

import { useProgressQuery } from './course-queries';

const changeSchema = v.object({
  userId: v.string(),
  lessonId: v.string(),
  completed: v.boolean(),
  updatedAt: v.string(),
});

/**
 * The changes that the server has not confirmed. They are a setting and not cached data, so that
 * neither a sign-out nor an app update discards progress made offline.
 */
export const pendingProgressSetting = defineSetting('pendingProgress', v.array(changeSchema), []);

interface LessonProgress {
  isCompleted: (lessonId: string) => boolean;
  setCompleted: (lessonId: string, completed: boolean) => void;
}

/** The server's progress, with this phone's unsent changes on top. */
export function useLessonProgress(): LessonProgress {
  const userId = useSession().user?.id ?? '';
  const [pendingChanges, setPendingChanges] = useSetting(pendingProgressSetting);
  const storedEntries = useProgressQuery().data?.items ?? [];
  const entries = [
    ...pendingChanges.filter((change) => change.userId === userId),
    ...storedEntries,
  ];
  return {
    isCompleted: (lessonId) =>
      entries.find((entry) => entry.lessonId === lessonId)?.completed ?? false,
    setCompleted: (lessonId, completed) =>
      setPendingChanges([
        ...pendingChanges.filter(
          (change) => change.userId !== userId || change.lessonId !== lessonId,
        ),
        { userId, lessonId, completed, updatedAt: new Date().toISOString() },
      ]),
  };
}

export function useDeletePendingProgress(): (userId: string) => void {
  const { getValue, setValue } = useSettingAccessor(pendingProgressSetting);
  return (userId) => setValue(getValue().filter((change) => change.userId !== userId));
}
