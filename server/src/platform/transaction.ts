import type {Context} from './context';
import {transact} from './database/db';

/** Runs `work` with a context whose `db` is one transaction and whose clock stands still. */
export const inTransaction = <T>(ctx: Context, work: (tx: Context) => Promise<T>) =>
  transact(ctx.db, db => {
    const startedAt = ctx.now();
    return work({...ctx, db, now: () => startedAt});
  });
