import {sql} from 'kysely';
import {MINUTE, shifted} from '@supply/contract/time';
import {countOf} from '@supply/contract/words';
import type {Context} from './context';
import {ApiError} from './errors';

export interface AttemptLimit {
  max: number;
  perMs: number;
}

/**
 * Counts an attempt in the database, so that the limit holds across processes, and refuses it past
 * the limit. Call it outside a transaction that may roll back.
 */
export async function limitAttempts({db, now}: Context, key: string, {max, perMs}: AttemptLimit) {
  const at = now();
  const nextReset = shifted(at, perMs);
  const isOver = sql`attempt_counts.resets_at <= ${at}`;
  const {count, resetsAt} = await db
    .insertInto('attemptCounts')
    .values({key, count: 1, resetsAt: nextReset})
    .onConflict(existing =>
      existing.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else attempt_counts.count + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else attempt_counts.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count > max) {
    const minutes = Math.ceil((resetsAt.getTime() - at.getTime()) / MINUTE);
    throw new ApiError(
      429,
      'too_many_requests',
      `Too many tries. Wait ${countOf(minutes, 'minute')}.`,
    );
  }
}
