import type {ColumnType, Kysely} from 'kysely';

/** Each area adds its tables to this interface from its own `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** The database or a transaction on it. Inside a transaction, only ever use the transaction. */
export type Db = Kysely<Tables>;

/** A `jsonb` column: read as a value, written as JSON text. */
export type Json<T> = ColumnType<T, string, string>;

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

/** Runs `work` in a transaction, again if PostgreSQL picks it as a deadlock's victim. */
export async function transact<T>(db: Db, work: (trx: Db) => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (
        tries === MAX_TRIES ||
        !(error instanceof Error && 'code' in error && error.code === DEADLOCK)
      ) {
        throw error;
      }
    }
  }
}
