import {sql} from 'kysely';
import {MAX_SKU_LENGTH} from '@supply/contract/limits';
import type {Db} from '../../platform/database/db';
import {code} from '../cells/codes';
import type {Check} from '../kind';

export const sku = code(MAX_SKU_LENGTH);
export const accountNumber = code();

export const RETIRES = {removal: {retired: true}, returnsByClearing: 'retired'};

/** Table columns that copy the file's columns of the same name. */
export const copies = (...names: string[]) => Object.fromEntries(names.map(name => [name, name]));

const refersTo = (table: string, id: string, column: string): Check => ({
  column,
  isBad: () =>
    sql`not exists (select from ${sql.id(table)} t where ${sql.id('t', id)} = ${sql.id('s', column)})`,
  message: `is not among the ${table}. Write it as it is there, with any leading zeros, or load the ${table} first.`,
});

export const knownSku = refersTo('products', 'sku', 'sku');
export const knownCompany = refersTo('companies', 'id', 'account_number');
export const knownStore = refersTo('stores', 'id', 'store_id');

/** Tries it, because listing `pg_timezone_names` reads every zone's file. */
async function databaseKnows(db: Db, zone: string) {
  await sql`savepoint zone`.execute(db);
  const isKnown = await sql`select timestamp 'epoch' at time zone ${zone}`.execute(db).then(
    () => true,
    () => false,
  );
  await sql`rollback to zone; release zone`.execute(db);
  return isKnown;
}

/** The cell's own check is against Node's zones, and reports need the database to know it too. */
export const knownTimeZone: Check = {
  column: 'time_zone',
  async isBad({db}) {
    const {rows} = await sql<{zone: string}>`
      select distinct time_zone as zone from staged where not remove`.execute(db);
    const unknown = [];
    for (const {zone} of rows) {
      unknown.push(...((await databaseKnows(db, zone)) ? [] : [zone]));
    }
    return sql`s.time_zone = any(${unknown})`;
  },
  message: 'is a time zone that the database lacks. Write a name such as America/Chicago.',
};
