import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Db} from './db';

/**
 * Lets the requests of one turn of the event loop share a query. Each gets the rows for all their keys,
 * read after it asked, so nothing is stale.
 */
export function batched<Row>(load: (db: Db, args: {keys: string[]}) => Promise<Row[]>) {
  const open = new WeakMap<Db, {keys: Set<string>; rows: Promise<Row[]>}>();

  function start(db: Db) {
    const keys = new Set<string>();
    const rows = nextTurn().then(() => {
      open.delete(db);
      return load(db, {keys: [...keys]});
    });
    open.set(db, {keys, rows});
    return {keys, rows};
  }

  return (db: Db, ...keys: string[]) => {
    const batch = open.get(db) ?? start(db);
    keys.forEach(key => batch.keys.add(key));
    return batch.rows;
  };
}
