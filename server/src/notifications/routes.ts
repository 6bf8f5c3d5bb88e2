import {listNotifications, markRead, setNotificationPrefs} from '@supply/contract/notifications';
import {DONE, endpoint} from '../platform/endpoint';
import {loadInbox} from './inbox';

export const notificationRoutes = [
  endpoint(listNotifications, ({ctx, caller, query}) => loadInbox(ctx.db, caller.id, query)),

  endpoint(markRead, async ({ctx, caller, body: {ids}}) => {
    const unread = ctx.db
      .updateTable('notifications')
      .set({read: true})
      .where('userId', '=', caller.id)
      .where('read', '=', false);
    await (ids ? unread.where('id', 'in', ids) : unread).execute();
    return DONE;
  }),

  endpoint(setNotificationPrefs, ({ctx, caller, body}) => {
    const prefs = {userId: caller.id, ...body};
    return ctx.db
      .insertInto('notificationPrefs')
      .values(prefs)
      .onConflict(existing => existing.column('userId').doUpdateSet(prefs))
      .returningAll()
      .executeTakeFirstOrThrow();
  }),
];
