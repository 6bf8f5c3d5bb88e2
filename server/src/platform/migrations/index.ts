import {type Migration, Migrator, sql} from 'kysely';
import type {Db} from '../database/db';
import platform from './001-platform';
import accounts from './002-accounts';
import catalog from './003-catalog';
import orders from './004-orders';

/** Append only: a released migration never changes. */
const SCRIPTS = [platform, accounts, catalog, orders];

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
