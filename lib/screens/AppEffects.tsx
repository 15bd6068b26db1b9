import { useLingui } from '@lingui/react/macro';

import { useAlertsSync } from '@/lib/alerts/use-alerts-sync';
import { useIsOnline } from '@/lib/api/use-is-online';
import { useArticlesSync } from '@/lib/articles/use-articles-sync';
import { useBillingSync } from '@/lib/billing/use-billing-sync';
import { useRemindersSync } from '@/lib/calendar/reminders/use-reminders-sync';
import { useCalendarSync } from '@/lib/calendar/use-calendar-sync';
import { useIosAnnouncement } from '@/lib/components/live-region';
import { useCourseSync } from '@/lib/course/use-course-sync';
import { useGlossarySync } from '@/lib/glossary/use-glossary-sync';
import { useQuotesSync } from '@/lib/markets/use-quotes-sync';
import { useSnapshotsSync } from '@/lib/markets/use-snapshots-sync';

/** Runs each domain's background work. It has no children, so its updates re-render no screen. */
export function AppEffects() {
  useAlertsSync();
  useArticlesSync();
  useBillingSync();
  useCalendarSync();
  useCourseSync();
  useGlossarySync();
  useOfflineAnnouncement();
  useQuotesSync();
  useRemindersSync();
  useSnapshotsSync();
  return null;
}

/** Not in OfflineBanner, of which every mounted screen has one. */
function useOfflineAnnouncement(): void {
  const { t } = useLingui();
  useIosAnnouncement(useIsOnline() ? undefined : t`Sin conexión`);
}
