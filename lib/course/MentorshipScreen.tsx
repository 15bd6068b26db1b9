import { useLingui } from '@lingui/react/macro';
import { Fragment } from 'react';

import { MembersOnly } from '@/lib/billing/MembersOnly';
import { CardsSkeleton } from '@/lib/components/CardsSkeleton';
import { EmptyState } from '@/lib/components/EmptyState';
import { QueryScreen } from '@/lib/components/QueryScreen';
import { Text } from '@/lib/components/Text';
import { formatDatePattern } from '@/lib/format/dates';
import { useCurrentTime } from '@/lib/format/use-current-time';

import { type Mentorship, selectUpcoming, useMentorshipsQuery } from './course-queries';
import { MentorshipCard } from './MentorshipCard';

const formatMonth = (mentorship?: Mentorship) =>
  mentorship && formatDatePattern(mentorship.startsAt, 'MMMM');

export function MentorshipScreen() {
  const { t } = useLingui();
  const now = useCurrentTime();
  const query = useMentorshipsQuery();
  const mentorships = selectUpcoming(query.data?.items ?? [], now);
  return (
    <MembersOnly title={t`Mentorías`}>
      <QueryScreen
        title={t`Mentorías`}
        query={query}
        skeleton={<CardsSkeleton heights={[116, 116, 116]} />}
        isEmpty={() => mentorships.length === 0}
        empty={
          <EmptyState
            illustration="calendar"
            title={t`No hay mentorías programadas`}
            message={t`La próxima aparecerá aquí en cuanto tenga fecha.`}
            action={{ label: t`Actualizar`, onPress: () => void query.refetch() }}
          />
        }
      >
        {() => (
          <>
            <Text color="textSecondary">{t`Sesiones grupales en vivo, en tu hora local.`}</Text>
            {mentorships.map((mentorship, index) => (
              <Fragment key={mentorship.id}>
                {formatMonth(mentorship) !== formatMonth(mentorships[index - 1]) && (
                  <Text role="heading" variant="overline" color="textTertiary">
                    {formatMonth(mentorship)}
                  </Text>
                )}
                <MentorshipCard mentorship={mentorship} now={now} alwaysShowsLink />
              </Fragment>
            ))}
          </>
        )}
      </QueryScreen>
    </MembersOnly>
  );
}
