import { useLingui } from '@lingui/react/macro';
import { differenceInHours } from 'date-fns/differenceInHours';

import { Text } from '@/lib/components/Text';
import { formatDatePattern, formatTime, toDate } from '@/lib/format/dates';
import { formatTimeUntil } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';

import { useScheduleQuery } from './schedule-query';
import { findCurrentOrNext, isOpen } from './trading-hours';

/** One line on the New York Stock Exchange's next open. */
export function MarketOpenCountdown() {
  const { t } = useLingui();
  const now = useCurrentTime();
  const schedule = useScheduleQuery().data;
  const session = schedule && findCurrentOrNext(schedule.exchangeSessions, now);
  if (!session) return null;

  const isHoliday = schedule.exchangeHolidays.some(({ startsAt, endsAt }) =>
    isOpen({ opensAt: startsAt, closesAt: endsAt }, now),
  );
  const weekday = formatDatePattern(session.opensAt, 'EEEE');
  const openTime = formatTime(session.opensAt);
  const closeTime = formatTime(session.closesAt);
  const opening =
    differenceInHours(toDate(session.opensAt), now) < 24
      ? formatTimeUntil(session.opensAt, now)
      : t`el ${weekday}, ${openTime}`;
  const closedText = isHoliday
    ? t`Feriado en la bolsa. Nueva York abre ${opening}`
    : t`Nueva York abre ${opening}`;
  return (
    <Text variant="caption" color="textTertiary" style={{ flexShrink: 1 }}>
      {isOpen(session, now) ? t`Nueva York está abierta. Cierre: ${closeTime}` : closedText}
    </Text>
  );
}
