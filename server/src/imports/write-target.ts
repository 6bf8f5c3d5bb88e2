import {sql} from 'kysely';
import type {Db} from '../platform/database/db';
import type {Staged, Target} from './kind';

/** Returns the file rows that it added and those that it changed. */
export async function writeTarget(db: Db, {table, key, values}: Target, {from, has}: Staged) {
  const keys = Object.entries(key).map(([name, value]) => ({name: sql.id(name), value}));
  const columns = Object.entries(values).map(([name, source]) => {
    const [fileColumn, value] = typeof source === 'string' ? [source, sql.id('s', source)] : source;
    return {name: sql.id(name), value, isGiven: has(fileColumn)};
  });
  const matches = sql.join(
    keys.map(({name, value}) => sql`t.${name} = ${value}`),
    sql` and `,
  );
  const given = columns.filter(column => column.isGiven);
  const changed = given.length
    ? await sql<{row: number}>`
        update ${sql.id(table)} t set ${sql.join(given.map(({name, value}) => sql`${name} = ${value}`))} from ${from}
        where ${matches} and (${sql.join(
          given.map(({name, value}) => sql`t.${name} is distinct from (${value})`),
          sql` or `,
        )})
        returning s.row`.execute(db)
    : undefined;
  const all = [...keys, ...columns];
  const added = await sql`
    insert into ${sql.id(table)} (${sql.join(all.map(column => column.name))})
    select ${sql.join(all.map(column => column.value))} from ${from}
    where not exists (select from ${sql.id(table)} t where ${matches})`.execute(db);
  return {
    added: Number(added.numAffectedRows),
    changedRows: changed?.rows.map(({row}) => row) ?? [],
  };
}
