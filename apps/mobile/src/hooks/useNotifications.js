import { NOTIFICATIONS } from '@ilson/domain';
import { useLinkTo } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchNotifications, markNotificationsRead } from '../services/notifications.service';
import { keys } from './keys';
import { useMe, useSwitchMode } from './useAccount';
import { useCatalogue } from './useCatalogue';
import { useFormat } from './useFormat';
import { usePagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

const PATHS = {
  thread: (id) => `/app/chats/${id}`,
  request: (id) => `/app/requests/${id}`,
  verification: () => '/app/verification',
};

export const pathTo = (subject, id) => PATHS[subject](id);

/** Where a notification leads. A type that is newer than this app leads to the list. */
export function linkOf({ id, type, subjectId, mode }) {
  const subject = NOTIFICATIONS[type]?.subject;
  const path = subject ? pathTo(subject, subjectId) : '/app/notifications';
  return { path, mode, notificationId: id };
}

export const useNotifications = (options) =>
  usePagedQuery(keys.notifications(), fetchNotifications, options);

/** Returns `markRead(ids?)`. The list changes at once; the server hears when it can. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  const refresh = useRefresh();
  return useMutation({
    mutationFn: markNotificationsRead,
    networkMode: 'online',
    onMutate(ids) {
      const mark = (item) => (!ids || ids.includes(item.id) ? { ...item, read: true } : item);
      const markPage = (page) => ({ ...page, items: page.items.map(mark) });
      queryClient.setQueryData(
        keys.notifications(),
        (list) => list && { ...list, pages: list.pages.map(markPage) },
      );
    },
    onSettled: () => void refresh(keys.notifications(), keys.badges()),
  }).mutate;
}

/** Returns `open(link)`, which enters the link's mode, marks it read and goes to its subject. */
export function useOpenLink() {
  const { lastMode, modes } = useMe();
  const switchMode = useSwitchMode();
  const markRead = useMarkNotificationsRead();
  const linkTo = useLinkTo();
  return ({ path, mode, notificationId }) => {
    if (mode !== lastMode && modes.includes(mode)) switchMode(mode);
    if (notificationId) markRead([notificationId]);
    linkTo(path);
  };
}

/** Returns `describe(notification)` → `{title, body}`: what happened, then who and for what. */
export function useDescribeNotification() {
  const { t } = useTranslation();
  const format = useFormat();
  const catalogue = useCatalogue();
  return ({ type, mode, params }) => {
    const about = [params.actorName, format.categoryName(catalogue.find(params.subcategoryId))];
    return {
      title: t([`notification.${type}`, 'notification.unknown'], { context: mode }),
      body: about.filter(Boolean).join(' · ') || t(`notificationHint.${type}`, ''),
    };
  };
}
