import {type Migration, Migrator, sql} from 'kysely';
import type {Db} from '../database/db';
import platform from './001-platform';
import accounts from './002-accounts';
import catalog from './003-catalog';
import orders from './004-orders';
import search from './005-search';
import spend from './006-spend';
import counter from './007-counter';
import printers from './008-printers';
import listsAndTracking from './009-lists-and-tracking';
import largePrograms from './010-large-programs';

/** Append only: a released migration never changes. */
const SCRIPTS = [
  platform,
  accounts,
  catalog,
  orders,
  search,
  spend,
  counter,
  printers,
  listsAndTracking,
  largePrograms,
];

const migrations: Record<string, Migration> = Object.fromEntries(
  SCRIPTS.map((script, index) => [
    String(index + 1).padStart(3, '0'),
    {up: async db => void (await sql.raw(script).execute(db))} satisfies Migration,
  ]),
);

export async function migrate(db: Db) {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: {getMigrations: async () => migrations},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
