import {sql} from 'kysely';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';

/** When an edit was made, on the server's clock, and by which session. */
export interface Stamp {
  writtenAt: Date;
  writtenBy: string;
}

export interface Editing {
  tx: Context;
  caller: Caller;
  stamp: Stamp;
}

/**
 * The latest write wins over what `table` holds. One phone's edits arrive in order, so each beats
 * that phone's last whatever the times say.
 */
export function beats({writtenAt, writtenBy}: Stamp, table: string) {
  const storedAt = sql.ref(`${table}.writtenAt`);
  return sql<boolean>`(${storedAt} is null or ${storedAt} <= ${writtenAt} or ${sql.ref(`${table}.writtenBy`)} = ${writtenBy})`;
}

/** In an upsert: a line keeps its place, and one that was removed comes back at the end. */
export const positionOf = (table: string) =>
  sql<number>`case when ${sql.ref(`${table}.qty`)} = 0 then excluded.position else ${sql.ref(`${table}.position`)} end`;
