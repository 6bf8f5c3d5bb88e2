import {DAY, MINUTE, SECOND, shifted} from '@supply/contract/time';
import type {Context} from './context';
import type {Job} from './jobs';
import type {Attachment} from './tables';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user typed can become markup. */
  body: string;
  attachments?: Attachment[];
  /** Mail that is useless after this time is dropped rather than sent late. */
  expiresAt?: Date;
}

const BATCH_SIZE = 20;
/** How long a claimed mail waits before another process assumes that its sender died. */
const CLAIM_MS = MINUTE;
const MAX_RETRY_DELAY_MS = 5 * MINUTE;
const GIVE_UP_AFTER_MS = 5 * DAY;

/** Queued in the caller's transaction, so that mail goes out only for what was committed. */
export async function queueMail({db, now}: Context, mails: Mail[]) {
  if (mails.length > 0) {
    const rows = mails.map(({to, subject, body, attachments = [], expiresAt}) => ({
      recipient: to,
      subject,
      body,
      attachments: JSON.stringify(attachments),
      dueAt: now(),
      expiresAt: expiresAt ?? shifted(now(), GIVE_UP_AFTER_MS),
    }));
    await db.insertInto('outbox').values(rows).execute();
  }
}

const claimDue = ({db, now}: Context) =>
  db
    .with(
      cte => cte('due').materialized(),
      query =>
        query
          .selectFrom('outbox')
          .select('id')
          .where('dueAt', '<=', now())
          .orderBy('id')
          .limit(BATCH_SIZE)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('outbox')
    .set(eb => ({dueAt: shifted(now(), CLAIM_MS), attempts: eb('attempts', '+', 1)}))
    .where('id', 'in', eb => eb.selectFrom('due').select('id'))
    .returningAll()
    .execute();

type Claimed = Awaited<ReturnType<typeof claimDue>>[number];

async function deliver({db, now, mailer, settings, log}: Context, mail: Claimed) {
  try {
    if (mail.expiresAt > now()) {
      await mailer.sendMail({
        from: settings.mailFrom,
        to: {name: '', address: mail.recipient},
        subject: mail.subject,
        text: mail.body,
        attachments: mail.attachments.map(({filename, base64}) => ({
          filename,
          content: base64,
          encoding: 'base64',
        })),
      });
    } else {
      log.warn({mailId: mail.id}, 'Mail expired unsent');
    }
  } catch (err) {
    log.warn({err, mailId: mail.id}, 'Mail not sent; will retry');
    const dueAt = shifted(now(), Math.min(2 ** mail.attempts * SECOND, MAX_RETRY_DELAY_MS));
    await db.updateTable('outbox').set({dueAt}).where('id', '=', mail.id).execute();
    return;
  }
  await db.deleteFrom('outbox').where('id', '=', mail.id).execute();
}

export const mailJob: Job = {
  name: 'mail',
  everyMs: SECOND,
  async run(ctx) {
    let batch;
    do {
      batch = await claimDue(ctx);
      await Promise.all(batch.map(mail => deliver(ctx, mail)));
    } while (batch.length === BATCH_SIZE);
  },
};
