import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/api-types';
import { useApi } from '@/lib/api/DataProvider';
import { usePremiumAccess } from '@/lib/billing/use-premium-access';

export type Course = Schemas['CourseContent'];
export type Mentorship = Schemas['ScheduledMentorship'];

const COURSE_QUERY_KEY = ['account', 'course'] as const;
export const PROGRESS_QUERY_KEY = [...COURSE_QUERY_KEY, 'progress'] as const;

export function useCourseQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...COURSE_QUERY_KEY, 'content'],
    queryFn: ({ signal }) => api.get('/course', { signal }),
    enabled: usePremiumAccess(),
  });
}

export function useProgressQuery() {
  const api = useApi();
  return useQuery({
    queryKey: PROGRESS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/course/progress', { signal }),
    enabled: usePremiumAccess(),
  });
}

export function useMentorshipsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...COURSE_QUERY_KEY, 'mentorships'],
    queryFn: ({ signal }) => api.get('/mentorship-sessions', { signal }),
    enabled: usePremiumAccess(),
  });
}

export function useInviteQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...COURSE_QUERY_KEY, 'invite'],
    queryFn: ({ signal }) => api.get('/community/invite', { signal }),
    enabled: usePremiumAccess(),
  });
}

/** A cached schedule can hold sessions that have ended since. */
export function selectUpcoming(mentorships: Mentorship[], now: Date): Mentorship[] {
  return mentorships.filter(({ endsAt }) => Date.parse(endsAt) > now.getTime());
}
