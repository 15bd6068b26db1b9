import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Notice } from '@/lib/components/Notice';
import { useSnackbar } from '@/lib/components/Snackbar';
import { Text } from '@/lib/components/Text';
import { useOpenExternalUrl } from '@/lib/components/use-open-external-url';
import { formatDatePattern, formatShortDate, formatTime, toDate } from '@/lib/format/dates';
import { useServices } from '@/lib/services/ServicesProvider';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { Mentorship } from './course-queries';

const JOIN_WINDOW_MINUTES = 15;
// Below this window width, divided by the font scale, the topic does not fit beside the button.
const INLINE_BUTTON_MIN_WIDTH = 360;

interface MentorshipCardProps {
  mentorship: Mentorship;
  now: Date;
  /** Shows the link also before the session is about to start. */
  alwaysShowsLink?: boolean;
}

export function MentorshipCard({ mentorship, now, alwaysShowsLink }: MentorshipCardProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { deviceCalendar } = useServices();
  const openExternalUrl = useOpenExternalUrl();
  const { width, fontScale } = useWindowDimensions();
  const addition = useCalendarAddition(mentorship);
  const { topic, startsAt, durationMin, joinUrl } = mentorship;
  const isStarting = differenceInMinutes(toDate(startsAt), now) < JOIN_WINDOW_MINUTES;
  const startTime = formatTime(startsAt);
  const joinSession = () => void openExternalUrl(joinUrl);
  const isStacked = alwaysShowsLink || width / fontScale < INLINE_BUTTON_MIN_WIDTH;

  const mainButton = isStarting ? (
    <Button
      compact
      variant="outlined"
      style={isStacked && styles.stackedButton}
      label={t`Entrar`}
      accessibilityLabel={t`Entrar a ${topic}`}
      onPress={joinSession}
    />
  ) : (
    <Button
      compact
      variant="outlined"
      style={isStacked && styles.stackedButton}
      label={t`Agendar`}
      accessibilityLabel={t`Agendar ${topic}`}
      loading={addition.isPending}
      onPress={addition.mutate}
    />
  );
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View accessible aria-label={formatShortDate(startsAt, now)} style={styles.date}>
          <Text variant="overline" color="textTertiary">
            {formatDatePattern(startsAt, 'EEE')}
          </Text>
          <Text variant="headline">{formatDatePattern(startsAt, 'd')}</Text>
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{topic}</Text>
          <Text variant="caption" color="textTertiary">
            {t`${startTime} · ${durationMin} min`}
          </Text>
        </View>
        {!isStacked && mainButton}
      </View>
      {isStacked && (
        <View style={styles.actions}>
          {mainButton}
          {alwaysShowsLink && !isStarting && (
            <Button
              compact
              variant="neutral"
              icon="external-link"
              label={t`Abrir el enlace`}
              accessibilityLabel={t`Abrir el enlace de ${topic}`}
              onPress={joinSession}
              style={styles.stackedButton}
            />
          )}
        </View>
      )}
      {addition.data === 'denied' && (
        <Notice
          tone="warning"
          message={t`Garita no tiene permiso para usar tu calendario.`}
          action={{ label: t`Abrir ajustes`, onPress: () => void deviceCalendar.openSettings() }}
        />
      )}
    </View>
  );
}

function useCalendarAddition({ topic, startsAt, endsAt, joinUrl }: Mentorship) {
  const { t } = useLingui();
  const { deviceCalendar } = useServices();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: () =>
      deviceCalendar.addEntry({
        title: t`Mentoría de Garita: ${topic}`,
        startDate: toDate(startsAt),
        endDate: toDate(endsAt),
        notes: joinUrl,
      }),
    onSuccess: (result) => {
      if (result === 'saved') showSnackbar(t`Mentoría añadida a tu calendario.`);
      if (result === 'no_calendar')
        showSnackbar(t`Este teléfono no tiene un calendario disponible.`);
    },
    onError: () => showSnackbar(t`No pudimos abrir tu calendario.`),
  });
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: { minWidth: 36, alignItems: 'center' },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  stackedButton: { flexGrow: 1 },
}));
