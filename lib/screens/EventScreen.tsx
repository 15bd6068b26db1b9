import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/lib/api/api-error';
import { useEventQuery, type EventDetail } from '@/lib/calendar/calendar-queries';
import { EventSkeleton } from '@/lib/calendar/CalendarSkeletons';
import { EventOverview } from '@/lib/calendar/EventOverview';
import { ReleaseHistory } from '@/lib/calendar/ReleaseHistory';
import { ReminderButton } from '@/lib/calendar/reminders/ReminderButton';
import { ShareEventButton } from '@/lib/calendar/ShareEventButton';
import { Button } from '@/lib/components/Button';
import { Disclaimer } from '@/lib/components/Disclaimer';
import { EmptyState } from '@/lib/components/EmptyState';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';
import { Text } from '@/lib/components/Text';
import { GoldReactions } from '@/lib/markets/GoldReactions';
import { spacing } from '@/lib/theme/tokens';

export function EventScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEventQuery(id);
  // A link with a malformed id is answered with invalid_input.
  const isMissing =
    hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'invalid_input');
  const event = isMissing ? undefined : query.data?.event;

  const actions = event && (
    <>
      <ReminderButton event={event} />
      <ShareEventButton event={event} />
    </>
  );
  const header = (
    <>
      <StackHeader actions={actions} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </>
  );
  const footer = event && (
    <Button
      icon="message-circle"
      label={t`Preguntar al asistente`}
      onPress={() => router.push({ pathname: '/assistant', params: { eventId: event.id } })}
    />
  );

  return (
    <ScrollScreen
      header={header}
      footer={footer}
      onRefresh={query.refetch}
      contentStyle={styles.content}
    >
      {isMissing ? (
        <EmptyState
          illustration="calendar"
          title={t`No encontramos este evento`}
          message={t`Puede que el enlace esté incompleto.`}
          action={{ label: t`Ver el calendario`, onPress: () => router.dismissTo('/calendar') }}
        />
      ) : (
        <QueryState query={query} skeleton={<EventSkeleton />}>
          {(detail) => <EventContent detail={detail} />}
        </QueryState>
      )}
    </ScrollScreen>
  );
}

function EventContent({ detail }: { detail: EventDetail }) {
  const { t } = useLingui();
  const { event, earlierReleases } = detail;
  return (
    <>
      <EventOverview detail={detail} />
      {event.explanation ? (
        <View style={styles.section}>
          <Text role="heading" variant="sectionTitle">{t`Qué significa`}</Text>
          <Text color="textSecondary">{event.explanation}</Text>
        </View>
      ) : null}
      <ReleaseHistory releases={earlierReleases} />
      <GoldReactions eventId={event.id} />
      <Disclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: 6 },
});
