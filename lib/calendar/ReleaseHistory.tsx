import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { formatDatePattern, formatShortDate } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';

import { getEventDay, type CalendarEvent } from './calendar-event';
import { listEventFacts } from './event-labels';
import { openEvent } from './open-event';
import { plotReleases, type ReleasePoint } from './release-plot';

const PLOT_HEIGHT = 72;
const DOT_SIZE = 10;
const MARK_WIDTH = 24;
const MARK_HEIGHT = 2;

/** An indicator's earlier releases, given newest first: a plot for figures, a list otherwise. */
export function ReleaseHistory({ releases }: { releases: CalendarEvent[] }) {
  const { t } = useLingui();
  const styles = useStyles();

  if (releases.length === 0) {
    return null;
  }
  const points = releases.length > 1 ? plotReleases([...releases].reverse()) : undefined;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="sectionTitle">{t`Publicaciones anteriores`}</Text>
      {points ? (
        <>
          <View style={styles.plot}>
            {points.map((point) => (
              <PlotColumn key={point.event.id} point={point} />
            ))}
          </View>
          <View aria-hidden style={styles.legend}>
            <View style={styles.dot} />
            <Text variant="footnote" color="textTertiary">{t`Actual`}</Text>
            <View style={[styles.mark, styles.legendMark]} />
            <Text variant="footnote" color="textTertiary">{t`Consenso`}</Text>
          </View>
        </>
      ) : (
        releases.map((release) => <ReleaseRow key={release.id} release={release} />)
      )}
    </View>
  );
}

function PlotColumn({ point: { event, actualLevel, consensusLevel } }: { point: ReleasePoint }) {
  const styles = useStyles();
  const day = getEventDay(event);
  return (
    <PressableScale
      aria-label={[formatShortDate(day), ...listEventFacts(event)].join(', ')}
      onPress={() => openEvent(event.id)}
      style={styles.column}
    >
      <Text variant="footnoteStrong" maxFontSizeMultiplier={1} numberOfLines={1} tabular>
        {event.actual}
      </Text>
      <View style={styles.track}>
        <View style={styles.trackLine} />
        {consensusLevel !== undefined && (
          <View style={[styles.mark, getPlotPosition(consensusLevel, MARK_HEIGHT)]} />
        )}
        <View style={[styles.dot, getPlotPosition(actualLevel, DOT_SIZE)]} />
      </View>
      <Text variant="footnote" color="textTertiary" maxFontSizeMultiplier={1} numberOfLines={1}>
        {formatDatePattern(day, 'd MMM')}
      </Text>
    </PressableScale>
  );
}

function getPlotPosition(level: number, height: number) {
  return { position: 'absolute', bottom: level * PLOT_HEIGHT - height / 2 } as const;
}

function ReleaseRow({ release }: { release: CalendarEvent }) {
  const styles = useStyles();
  return (
    <PressableScale pressedScale={0.99} onPress={() => openEvent(release.id)} style={styles.row}>
      <Text variant="bodyStrong">{formatShortDate(getEventDay(release))}</Text>
      <Text variant="caption" color="textSecondary">
        {listEventFacts(release).join(' · ')}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm },
  plot: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.md },
  track: { height: PLOT_HEIGHT, width: MARK_WIDTH, alignItems: 'center' },
  trackLine: { flex: 1, width: 1, backgroundColor: colors.divider },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.positive,
  },
  mark: {
    width: MARK_WIDTH,
    height: MARK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendMark: { width: spacing.lg, marginLeft: spacing.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
