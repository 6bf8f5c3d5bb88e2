import {sql} from 'kysely';
import {batched} from '../database/batched';
import {compiled} from '../database/compiled';
import type {Db} from '../database/db';
import {Copies} from './copies';

const versionRows = batched(
  compiled((db, {keys}: {keys: string[]}) =>
    db
      .selectFrom('copyVersions')
      .select(['part', 'version'])
      .where(sql<boolean>`part = any(${keys})`),
  ),
);

/** Triggers raise a part's version whenever it changes. */
export async function versionsOf(db: Db, parts: string[]) {
  const rows = await versionRows(db, ...parts);
  return (part: string) => rows.find(row => row.part === part)?.version ?? 0;
}

/**
 * Keeps what `build` makes until `part` changes. Each use asks the database for the version, unless the
 * caller just has, so every process is right straight after an import.
 */
export function keptCopy<Value>(part: 'catalog' | 'stores', build: (db: Db) => Promise<Value>) {
  const kept = new WeakMap<Db, Copies<Value>>();
  return async (db: Db, version?: number) => {
    const copies = kept.get(db) ?? new Copies<Value>();
    kept.set(db, copies);
    return copies.atLeast(part, version ?? (await versionsOf(db, [part]))(part), () => build(db));
  };
}
