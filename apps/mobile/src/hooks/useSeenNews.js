import { useEffect, useRef } from 'react';
import { useBadges } from './useAccount';
import { useIsOnScreen } from './useIsOnScreen';
import { useMarkNotificationsRead, useNotifications } from './useNotifications';

/** Marks read each notification that the screen in view `shows`, so the bell counts only news. */
export function useSeenNews(shows) {
  const hasUnread = useBadges().unreadNotifications > 0;
  const isWatching = useIsOnScreen() && hasUnread;
  // The server says when the list changes, so a screen need not ask again on opening.
  const { data } = useNotifications({ enabled: isWatching, staleTime: Infinity });
  const markRead = useMarkNotificationsRead();
  // Each is tried once, or a failing server would be asked in a loop.
  const tried = useRef(new Set());

  useEffect(() => {
    if (!isWatching || !data) return;
    const ids = data.items
      .filter((item) => !item.read && !tried.current.has(item.id) && shows(item))
      .map(({ id }) => id);
    ids.forEach((id) => tried.current.add(id));
    if (ids.length > 0) markRead(ids);
  });
}

/** Whether a query holds what the server has now, and not an older copy. */
export const isCurrent = (query) => query.isSuccess && query.fetchStatus === 'idle';

/** Whether a notification and a system message tell of the same event. */
export const isSameNews = (notification, message) =>
  message?.event === notification.type && message.sentAt === notification.createdAt;
