import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/lib/components/Notice';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { Text } from '@/lib/components/Text';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { spacing } from '@/lib/theme/tokens';

import { useScheduleQuery } from './schedule-query';
import { SessionRow } from './SessionRow';
import { findCurrentOrNext, isOpen } from './trading-hours';

export function TradingSessions() {
  const { t } = useLingui();
  const now = useCurrentTime();
  const query = useScheduleQuery();
  const sessions = query.data?.forexSessions ?? [];
  const namesByCenter = { tokyo: t`Tokio`, london: t`Londres`, new_york: t`Nueva York` };

  function renderSessions() {
    if (query.isLoading) {
      return (
        <SkeletonGroup>
          <Skeleton height={38} />
          <Skeleton height={38} />
          <Skeleton height={38} />
        </SkeletonGroup>
      );
    }
    if (!findCurrentOrNext(sessions, now)) {
      const action = { label: t`Reintentar`, onPress: () => void query.refetch() };
      return <Notice icon="clock" message={t`No pudimos cargar los horarios.`} action={action} />;
    }
    return (
      <>
        {Object.entries(namesByCenter).map(([center, name]) => (
          <SessionRow
            key={center}
            name={name}
            sessions={sessions.filter((session) => session.center === center)}
            now={now}
          />
        ))}
        {!sessions.some((session) => isOpen(session, now)) && (
          <Notice
            icon="moon"
            title={t`Las tres sesiones están cerradas.`}
            message={t`Fuera de ellas hay menos liquidez, y el forex no opera el fin de semana.`}
          />
        )}
      </>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="sectionTitle">{t`Sesiones`}</Text>
        <Text variant="caption" color="textTertiary">{t`Hoy, en tu hora`}</Text>
      </View>
      {renderSessions()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginVertical: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
