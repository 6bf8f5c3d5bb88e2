import {sql} from 'kysely';
import {type NotificationType, TOGGLE_FOR} from '@supply/contract/notifications';
import type {Context} from '../platform/context';
import {compiled} from '../platform/database/compiled';
import {type Mail, queueMail} from '../platform/mail';

export interface Notice {
  type: NotificationType;
  title: string;
  body: string;
  /**
   * For what cannot wait until the app is next opened; the user's toggle still governs it. An object
   * adds text and attachments that only the e-mail carries.
   */
  alsoByMail?: boolean | Pick<Mail, 'body' | 'attachments'>;
}

/** Also returns the addresses of those whose toggle is on. */
const addToInboxes = compiled(
  (
    _db,
    args: Omit<Notice, 'alsoByMail'> & {
      userIds: string[];
      orderId: string;
      toggle: string;
      now: Date;
    },
  ) =>
    sql<{email: string}>`
    with added as (
      insert into notifications (user_id, order_id, type, title, body, created_at)
      select unnest(${args.userIds}::uuid[]), ${args.orderId}, ${args.type}, ${args.title}, ${args.body}, ${args.now}
    )
    select email from users left join notification_prefs on user_id = users.id
    where users.id = any(${args.userIds}) and active
      and case ${args.toggle} when 'orderStatus' then order_status when 'shipping' then shipping else approvals end is not false`,
);

export async function notify(
  tx: Context,
  userIds: string[],
  orderId: string,
  {alsoByMail, ...notice}: Notice,
) {
  if (userIds.length === 0) {
    return;
  }
  const recipients = await addToInboxes(tx.db, {
    ...notice,
    userIds,
    orderId,
    toggle: TOGGLE_FOR[notice.type],
    now: tx.now(),
  });
  if (alsoByMail) {
    const extra = alsoByMail === true ? undefined : alsoByMail;
    const link = `Open the order:\n${tx.publicUrl()}/app/orders/${orderId}`;
    const body = [notice.body, extra?.body, link].filter(Boolean).join('\n\n');
    await queueMail(
      tx,
      recipients.map(({email}) => ({
        to: email,
        subject: notice.title,
        body,
        attachments: extra?.attachments,
      })),
    );
  }
}
