import {infiniteQueryOptions, useInfiniteQuery, useMutation} from '@tanstack/react-query';
import {
  listNotifications,
  markRead,
  type NotificationPrefs,
  setNotificationPrefs,
} from '@supply/contract/notifications';
import {call} from './api';
import {BY_CURSOR} from './paging';
import {queryClient} from './query-client';

const inboxQuery = infiniteQueryOptions({
  queryKey: ['notifications'],
  queryFn: ({pageParam: cursor, signal}) => call(listNotifications, {query: {cursor}}, signal),
  ...BY_CURSOR,
});

export const refreshInbox = () => queryClient.invalidateQueries(inboxQuery);

export const useInbox = () => useInfiniteQuery(inboxQuery);

export const useUnreadCount = () =>
  useInfiniteQuery({...inboxQuery, select: inbox => inbox.pages[0]?.unread}).data ?? 0;

/** Without ids, marks everything. */
export const useMarkRead = () =>
  useMutation({
    mutationFn: (ids: string[] | undefined) => call(markRead, {body: {ids}}),
    onSuccess: refreshInbox,
  });

export const useSetPrefs = () =>
  useMutation({
    mutationFn: (body: Partial<NotificationPrefs>) => call(setNotificationPrefs, {body}),
    onSuccess: refreshInbox,
  });
