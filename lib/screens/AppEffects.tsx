import { useAlertsSync } from '@/lib/alerts/use-alerts-sync';
import { useArticlesSync } from '@/lib/articles/use-articles-sync';
import { useBillingSync } from '@/lib/billing/use-billing-sync';
import { useRemindersSync } from '@/lib/calendar/reminders/use-reminders-sync';
import { useCalendarSync } from '@/lib/calendar/use-calendar-sync';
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
  useQuotesSync();
  useRemindersSync();
  useSnapshotsSync();
  return null;
}
