import {DAY, MINUTE, shifted} from '@supply/contract/time';
import type {Context} from '../platform/context';
import {unauthorized} from '../platform/errors';
import {hashOf, newSecret} from '../platform/secrets';
import {inTransaction} from '../platform/transaction';
import {signAccessToken} from './access-tokens';
import {activeUsers} from './active-users';

export const SESSION_IDLE_MS = 60 * DAY;
/** Covers a phone that retries because the reply to its refresh was lost. */
const REUSE_GRACE_MS = MINUTE;

async function issueTokens(ctx: Context, userId: string, sessionId: string) {
  const refreshToken = newSecret();
  await ctx.db
    .insertInto('refreshTokens')
    .values({hash: hashOf(refreshToken), sessionId})
    .execute();
  return {accessToken: await signAccessToken(ctx, userId, sessionId), refreshToken};
}

export async function startSession(ctx: Context, userId: string, deviceName: string) {
  const {id} = await ctx.db
    .insertInto('sessions')
    .values({userId, deviceName, createdAt: ctx.now(), lastUsedAt: ctx.now()})
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(ctx, userId, id);
}

export async function endSession({db}: Context, refreshToken: string) {
  const owner = db
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('hash', '=', hashOf(refreshToken));
  await db.deleteFrom('sessions').where('id', 'in', owner).execute();
}

export async function rotateSession(ctx: Context, refreshToken: string) {
  const tokens = await inTransaction(ctx, async tx => {
    const now = tx.now();
    const presented = await activeUsers(tx.db)
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .innerJoin('refreshTokens', 'refreshTokens.sessionId', 'sessions.id')
      .where('hash', '=', hashOf(refreshToken))
      .select(['userId', 'sessionId', 'usedAt', 'lastUsedAt'])
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!presented) {
      return undefined;
    }
    const {userId, sessionId, usedAt, lastUsedAt} = presented;
    const isReused = usedAt !== null && shifted(usedAt, REUSE_GRACE_MS) < now;
    if (isReused || shifted(lastUsedAt, SESSION_IDLE_MS) < now) {
      await endSession(tx, refreshToken);
      return undefined;
    }
    // Retires every earlier token, so that a retry in the grace period cannot fork the session.
    await tx.db
      .updateTable('refreshTokens')
      .set({usedAt: now})
      .where('sessionId', '=', sessionId)
      .where('usedAt', 'is', null)
      .execute();
    await tx.db
      .updateTable('sessions')
      .set({lastUsedAt: now})
      .where('id', '=', sessionId)
      .execute();
    return issueTokens(tx, userId, sessionId);
  });
  if (!tokens) {
    throw unauthorized();
  }
  return tokens;
}
