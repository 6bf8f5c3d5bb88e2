import {sql} from 'kysely';
import {z} from 'zod';
import type {Db} from '../platform/database/db';
import {type Paging, readCursor, toPage} from '../platform/paging';

export async function loadInbox(db: Db, userId: string, {cursor, limit}: Paging) {
  const before = readCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER;
  const mine = db.selectFrom('notifications').where('notifications.userId', '=', userId);
  const rows = await mine
    .selectAll()
    .where('position', '<', before)
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const summary = await db
    .selectFrom('users')
    .leftJoin('notificationPrefs', 'notificationPrefs.userId', 'users.id')
    .where('users.id', '=', userId)
    .select(['orderStatus', 'shipping', 'approvals'])
    .select(
      mine
        .where(sql<boolean>`not read`)
        .select(eb => eb.fn.countAll<number>().as('count'))
        .as('unread'),
    )
    .executeTakeFirstOrThrow();
  const items = rows.map(row => ({...row, createdAt: row.createdAt.toISOString()}));
  return {
    ...toPage(items, limit, item => item.position),
    unread: summary.unread ?? 0,
    prefs: {
      orderStatus: summary.orderStatus ?? true,
      shipping: summary.shipping ?? true,
      approvals: summary.approvals ?? true,
    },
  };
}
