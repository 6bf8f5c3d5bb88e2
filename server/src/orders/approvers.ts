import {sql} from 'kysely';
import {formatCents} from '@supply/contract/money';
import {notify} from '../notifications/notify';
import type {Context} from '../platform/context';
import {compiled} from '../platform/database/compiled';
import type {OrderRow} from './tables';

const ableToDecide = compiled((db, {companyId, userId, approverId}: OrderRow) =>
  db
    .selectFrom('users')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '<>', userId)
    .where(sql<boolean>`active and (role = 'admin' or role = 'approver' and id = ${approverId})`),
);

/** The assigned approver; the company's other admins if that person cannot act or `copyAdmins`. */
export async function decidersOf({db}: Context, order: OrderRow, copyAdmins = false) {
  const able = await ableToDecide(db, order);
  const ids = able.map(user => user.id);
  const assigned = ids.filter(id => id === order.approverId);
  return assigned.length > 0 && !copyAdmins ? assigned : ids;
}

export async function requestApproval(
  tx: Context,
  order: OrderRow,
  userIds: string[],
  isReminder = false,
) {
  const buyerName = order.history[0]?.by;
  const isPickup = order.fulfillment === 'pickup';
  await notify(tx, userIds, order.id, {
    type: 'approval_request',
    title: `${isReminder ? 'Reminder: ' : ''}${isPickup ? 'Urgent pickup order' : 'Order'} ${order.number} needs approval`,
    body:
      `${buyerName} asks you to approve ${formatCents(order.totalCents)}.` +
      (isPickup ? ` The one-hour pickup at ${order.place.label} starts when you approve.` : ''),
    alsoByMail: true,
  });
}

/** After users change: waiting orders follow the buyer's approver, and new deciders are told. */
export async function reassignWaitingOrders(tx: Context) {
  await sql`
    update orders set approver_id = users.approver_id, updated_at = ${tx.now()} from users
    where orders.status = 'pending_approval' and users.id = orders.user_id
      and orders.approver_id is distinct from users.approver_id`.execute(tx.db);
  const unattended = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where(
      sql<boolean>`status = 'pending_approval' and not exists (
      select from users join notifications on notifications.user_id = users.id
      where users.id = orders.approver_id and users.active and users.role <> 'buyer'
        and notifications.order_id = orders.id)`,
    )
    .execute();
  for (const order of unattended) {
    const told = await tx.db
      .selectFrom('notifications')
      .select('userId')
      .where('orderId', '=', order.id)
      .execute();
    const untold = (await decidersOf(tx, order)).filter(id => !told.some(row => row.userId === id));
    await requestApproval(tx, order, untold);
  }
}
