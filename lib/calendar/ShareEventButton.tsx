import { useLingui } from '@lingui/react/macro';
import { Share } from 'react-native';

import { IconButton } from '@/lib/components/IconButton';
import { useSnackbar } from '@/lib/components/Snackbar';
import { formatLongDate } from '@/lib/format/dates';

import { getEventDay, type CalendarEvent } from './calendar-event';
import { listEventFacts } from './event-labels';

export function ShareEventButton({ event }: { event: CalendarEvent }) {
  const { t } = useLingui();
  const showSnackbar = useSnackbar();

  function shareEvent() {
    const heading = `${event.subject} · ${formatLongDate(getEventDay(event))}`;
    const message = [heading, ...listEventFacts(event), t`Vía Garita`].join('\n');
    Share.share({ message }).catch(() => showSnackbar(t`No pudimos compartir el evento.`));
  }

  return <IconButton icon="share" label={t`Compartir`} onPress={shareEvent} />;
}
