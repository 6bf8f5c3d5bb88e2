import {createHmac, randomInt} from 'node:crypto';
import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES} from '@supply/contract/auth';
import {DAY, MINUTE, shifted} from '@supply/contract/time';
import {limitAttempts} from '../platform/attempts';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {mailJob, queueMail} from '../platform/mail';
import {hashOf, newSecret} from '../platform/secrets';
import {inTransaction} from '../platform/transaction';
import {activeUsers} from './active-users';

const MAX_TRIES = 5;

// Keyed, because a plain hash of six digits is undone by trying them all.
const codeHashOf = ({signingKey}: Context, code: string) =>
  createHmac('sha256', signingKey).update(code).digest('base64url');

export async function sendSignInCode(ctx: Context, email: string) {
  const user = await activeUsers(ctx.db)
    .where('email', '=', email)
    .select('users.id')
    .executeTakeFirst();
  if (!user) {
    const message =
      'No account uses this e-mail address. Ask your account administrator to add you.';
    throw new ApiError(404, 'no_account', message, {fields: {email: message}});
  }
  await limitAttempts(ctx, `codes:${user.id}`, {max: 10, perMs: 15 * MINUTE});
  await limitAttempts(ctx, `daily-codes:${user.id}`, {max: 60, perMs: DAY});

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const token = newSecret();
  const expiresAt = shifted(ctx.now(), SIGN_IN_CODE_MINUTES * MINUTE);
  const fresh = {codeHash: codeHashOf(ctx, code), tokenHash: hashOf(token), tries: 0, expiresAt};
  const body = [
    `Your sign-in code is ${code}.`,
    `Or open this link on your phone:\n${ctx.publicUrl()}/app/sign-in#token=${token}`,
    `Either works once, for ${SIGN_IN_CODE_MINUTES} minutes. If you did not ask to sign in, ignore this e-mail.`,
  ].join('\n\n');
  await inTransaction(ctx, async tx => {
    await tx.db
      .insertInto('signInCodes')
      .values({userId: user.id, ...fresh})
      .onConflict(earlier => earlier.column('userId').doUpdateSet(fresh))
      .execute();
    await queueMail(tx, [
      {to: email, subject: `${code} is your Supply sign-in code`, body, expiresAt},
    ]);
  });
  ctx.wake(mailJob.name);
}

const refusal = (field: string, message: string) =>
  new ApiError(401, 'invalid_code', message, {fields: {[field]: message}});

const useUp = ({db, now}: Context) =>
  db
    .deleteFrom('signInCodes')
    .where('expiresAt', '>', now())
    .where('userId', 'in', activeUsers(db).select('users.id'))
    .returning('userId');

/** Returns the id of the user who proved their address. */
export async function redeemCode(ctx: Context, email: string, code: string) {
  const tried = await ctx.db
    .updateTable('signInCodes')
    .set(eb => ({tries: eb('tries', '+', 1)}))
    .where('userId', 'in', eb => eb.selectFrom('users').select('id').where('email', '=', email))
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', ctx.now())
    .returning(['userId', 'tries'])
    .executeTakeFirst();
  const match =
    tried &&
    (await useUp(ctx)
      .where('userId', '=', tried.userId)
      .where('codeHash', '=', codeHashOf(ctx, code))
      .executeTakeFirst());
  if (!match) {
    const canRetry = tried && tried.tries < MAX_TRIES;
    throw refusal(
      'code',
      canRetry
        ? 'That code is not right. Check the newest e-mail.'
        : 'This code no longer works. Ask for a new one.',
    );
  }
  return match.userId;
}

export async function redeemLink(ctx: Context, token: string) {
  const match = await useUp(ctx).where('tokenHash', '=', hashOf(token)).executeTakeFirst();
  if (!match) {
    throw refusal('token', 'This link no longer works. Ask for a new one.');
  }
  return match.userId;
}
