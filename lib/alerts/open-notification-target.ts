import { router } from 'expo-router';

import type { NotificationTarget } from '@/lib/services/push/push-service';

export function openNotificationTarget({ eventId, articleId }: NotificationTarget): void {
  if (articleId) {
    router.push({ pathname: '/articles/[id]', params: { id: articleId } });
  } else if (eventId) {
    // Navigating from a stacked screen would push a second copy of the tabs.
    if (router.canDismiss()) router.dismissAll();
    // `openedAt` makes the Calendar focus the event again on a second tap.
    router.navigate({ pathname: '/calendar', params: { eventId, openedAt: String(Date.now()) } });
  }
}
