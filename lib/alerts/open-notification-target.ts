import { router } from 'expo-router';

import { closeOverlays } from '@/lib/components/close-overlays';
import type { NotificationTarget } from '@/lib/services/push/push-service';

export function openNotificationTarget(
  { eventId, articleId }: NotificationTarget,
  areTabsFocused: boolean,
): void {
  closeOverlays();
  if (articleId) {
    router.push({ pathname: '/articles/[id]', params: { id: articleId } });
  } else if (eventId) {
    // `openedAt` makes the Calendar focus the event again on a second tap.
    const href = { pathname: '/calendar', params: { eventId, openedAt: String(Date.now()) } };
    // From a stacked screen, navigate pushes a second copy of the tabs; the tabs ignore dismissTo.
    // Either is one action, which a form with unsaved text can defer or cancel as a whole.
    if (areTabsFocused) router.navigate(href);
    else router.dismissTo(href);
  }
}
