import { useLingui } from '@lingui/react/macro';

import { Notice } from '@/lib/components/Notice';
import { PressableScale } from '@/lib/components/PressableScale';
import { formatTimeUntil } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';

import { findImminentEvent } from './calendar-event';
import { useNearEvents } from './calendar-queries';
import { openEvent } from './open-event';

/** Warns of a high-importance event of one of `currencies` within an hour, and links to it. */
export function UpcomingEventWarning({ currencies }: { currencies: string[] }) {
  const { t } = useLingui();
  const now = useCurrentTime();
  const event = findImminentEvent(useNearEvents(now), currencies, now);

  if (!event) {
    return null;
  }
  const title = `${event.subject} ${formatTimeUntil(event.datetimeUtc, now)}.`;
  const message = t`El precio puede saltar tu stop.`;
  return (
    <PressableScale
      role="link"
      aria-label={`${title} ${message}`}
      pressedScale={0.99}
      onPress={() => openEvent(event.id)}
    >
      <Notice tone="warning" title={title} message={message} />
    </PressableScale>
  );
}
