import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Flag } from '@/lib/components/Flag';
import { HeroNumber } from '@/lib/components/HeroNumber';
import { Stat } from '@/lib/components/Stat';
import { Text } from '@/lib/components/Text';
import { useIosLiveRegion } from '@/lib/components/use-ios-live-region';
import { getCountryName } from '@/lib/format/countries';
import { formatRelativeDay, formatShortDate, toDate } from '@/lib/format/dates';
import { formatTimeUntil } from '@/lib/format/relative-time';
import { capitalize } from '@/lib/format/text';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { createThemedStyles } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';

import { getEventDay, hasExactTime, hasFigures, type CalendarEvent } from './calendar-event';
import type { EventDetail } from './calendar-queries';
import { formatEventTime, getImportanceLabel, MISSING_FIGURE, splitFigure } from './event-labels';
import { EventBadges } from './EventBadges';
import { ImportanceBulls } from './ImportanceBulls';

/** The top of the event screen: when and where, the outcome, and the reference figures. */
export function EventOverview({ detail: { event, nextRelease } }: { detail: EventDetail }) {
  const { t } = useLingui();
  const styles = useStyles();
  const now = useCurrentTime();
  const day = formatRelativeDay(getEventDay(event), now);
  const { actual } = event;
  useIosLiveRegion(actual ? t`Actual ${actual}` : undefined);

  return (
    <View style={styles.overview}>
      <View style={styles.meta}>
        <Flag country={event.country} size={22} />
        <Text variant="overline" color="textTertiary" style={styles.metaText}>
          {`${getCountryName(event.country)} · ${day}, ${formatEventTime(event)}`}
        </Text>
        <View accessible role="img" aria-label={getImportanceLabel(event.importance)}>
          <ImportanceBulls importance={event.importance} size={16} />
        </View>
      </View>
      <View>
        <Text role="heading" variant="headline">
          {event.title}
        </Text>
        <View aria-live="polite">
          <Outcome event={event} now={now} />
        </View>
      </View>
      <EventBadges event={event} />
      {event.summary ? <Text variant="articleBody">{event.summary}</Text> : null}
      {(hasFigures(event) || nextRelease) && (
        <View style={styles.figures}>
          {hasFigures(event) && (
            <>
              <Stat label={t`Consenso`} value={event.consensus ?? MISSING_FIGURE} />
              <Stat label={t`Anterior`} value={event.previous ?? MISSING_FIGURE} />
            </>
          )}
          {nextRelease && (
            <Stat label={t`Próxima fecha`} value={formatShortDate(getEventDay(nextRelease), now)} />
          )}
        </View>
      )}
    </View>
  );
}

/** The actual, or how long until it is due. */
function Outcome({ event, now }: { event: CalendarEvent; now: Date }) {
  const { t } = useLingui();
  const styles = useStyles();

  if (event.actual) {
    const figure = splitFigure(event.actual);
    return <HeroNumber value={figure?.number ?? event.actual} unit={figure?.unit} />;
  }
  if (event.status !== 'scheduled' || !hasExactTime(event)) {
    return null;
  }
  if (toDate(event.datetimeUtc) > now) {
    return (
      <Text variant="displaySmall" color="positive" tabular style={styles.pending}>
        {capitalize(formatTimeUntil(event.datetimeUtc, now))}
      </Text>
    );
  }
  return hasFigures(event) ? (
    <Text variant="sectionTitle" color="textTertiary" style={styles.pending}>
      {t`Dato pendiente`}
    </Text>
  ) : null;
}

const useStyles = createThemedStyles((colors) => ({
  overview: { gap: spacing.sm },
  meta: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  metaText: { flex: 1 },
  pending: { marginTop: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
