import {sql} from 'kysely';
import type {Db} from '../../platform/database/db';
import {columnsOf, type Kind, requiredLeftOut, type Staged} from '../kind';
import {batchesOf} from '../reading/rows';
import type {Sheet} from '../reading/sheet';

/** Copies the file's rows into the table `staged`, which lasts as long as the transaction. */
export async function stage(
  db: Db,
  kind: Kind,
  sheet: Sheet,
  onRowsRead: (count: number) => Promise<void>,
): Promise<Staged> {
  const columns = Object.entries(columnsOf(kind));
  const definitions = [
    ...columns.map(([name, {sqlType}]) => [name, sqlType]),
    ...Object.entries(kind.derivedColumns ?? {}),
  ].map(([name, type]) => sql.raw(`"${name}" ${type}`));
  await sql`create temp table staged ("row" int, ${sql.join(definitions)}) on commit drop`.execute(
    db,
  );

  const blanks = JSON.stringify(
    Object.fromEntries(columns.map(([name, {blank}]) => [name, blank])),
  );
  let rowsRead = 0;
  for (const batch of batchesOf(kind, sheet)) {
    const rows = JSON.stringify(batch.map(row => Object.assign(row, kind.derive?.(row))));
    await sql`
      insert into staged
      select * from jsonb_populate_recordset(jsonb_populate_record(null::staged, ${blanks}), ${rows})`.execute(
      db,
    );
    await onRowsRead((rowsRead += batch.length));
  }
  const joinedOn = ['row', 'remove', ...(kind.identity ?? kind.key)].map(name => sql.id(name));
  await sql`analyze staged (${sql.join(joinedOn)})`.execute(db);

  const has = (column: string) => sheet.header.positions.has(column);
  return {db, has, isComplete: requiredLeftOut(kind, has).length === 0};
}
