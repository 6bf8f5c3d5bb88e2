import {type NotificationType, TOGGLE_FOR} from '@supply/contract/notifications';
import type {Context} from '../platform/context';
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

export async function notify(
  tx: Context,
  userIds: string[],
  orderId: string,
  {alsoByMail, ...notice}: Notice,
) {
  if (userIds.length === 0) {
    return;
  }
  await tx.db
    .insertInto('notifications')
    .values(userIds.map(userId => ({userId, orderId, ...notice, createdAt: tx.now()})))
    .execute();
  if (alsoByMail) {
    const recipients = await tx.db
      .selectFrom('users')
      .leftJoin('notificationPrefs', 'notificationPrefs.userId', 'users.id')
      .where('users.id', 'in', userIds)
      .where('active', '=', true)
      .where(TOGGLE_FOR[notice.type], 'is not', false)
      .select('email')
      .execute();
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
