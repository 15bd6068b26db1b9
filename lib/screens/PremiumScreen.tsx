import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { MembersOnly } from '@/lib/billing/MembersOnly';
import { CardsSkeleton } from '@/lib/components/CardsSkeleton';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';
import { Text } from '@/lib/components/Text';
import { CommunityRow } from '@/lib/course/CommunityRow';
import { selectUpcoming, useCourseQuery, useMentorshipsQuery } from '@/lib/course/course-queries';
import { CourseCard } from '@/lib/course/CourseCard';
import { MentorshipCard } from '@/lib/course/MentorshipCard';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { SupportRow } from '@/lib/support/SupportRow';
import { spacing } from '@/lib/theme/tokens';

export function PremiumScreen() {
  const { t } = useLingui();
  return (
    <MembersOnly title={t`Premium`}>
      <PremiumHub />
    </MembersOnly>
  );
}

function PremiumHub() {
  const { t } = useLingui();
  const now = useCurrentTime();
  const queryClient = useQueryClient();
  const courseQuery = useCourseQuery();
  const moduleCount = courseQuery.data?.modules.length;
  const [nextMentorship] = selectUpcoming(useMentorshipsQuery().data?.items ?? [], now);

  const header = (
    <>
      <StackHeader title={t`Premium`} />
      <OfflineBanner updatedAt={courseQuery.dataUpdatedAt} />
    </>
  );
  return (
    <ScrollScreen
      header={header}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['account'] })}
    >
      <QueryState query={courseQuery} skeleton={<CardsSkeleton heights={[210]} />}>
        {(course) => <CourseCard course={course} />}
      </QueryState>
      {nextMentorship && (
        <>
          <Text role="heading" variant="sectionTitle" style={{ marginTop: spacing.xs }}>
            {t`Próxima mentoría`}
          </Text>
          <MentorshipCard mentorship={nextMentorship} now={now} />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="layers"
          title={t`Módulos del curso`}
          subtitle={
            moduleCount ? plural(moduleCount, { one: '# módulo', other: '# módulos' }) : undefined
          }
          onPress={() => router.navigate('/course')}
        />
        <ListRow
          icon="video"
          title={t`Todas las mentorías`}
          onPress={() => router.navigate('/mentorship')}
        />
        <CommunityRow />
        <SupportRow />
      </ListGroup>
    </ScrollScreen>
  );
}
