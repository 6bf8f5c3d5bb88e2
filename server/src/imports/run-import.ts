import {sql} from 'kysely';
import type {ImportKind, ImportProblem, ImportSummary} from '@supply/contract/imports';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';
import {tidyEmbedded} from '../platform/database/upkeep';
import {ApiError} from '../platform/errors';
import {inTransaction} from '../platform/transaction';
import type {Kind} from './kind';
import {KINDS} from './kinds';
import {readRows} from './read-rows';
import {writeTarget} from './write-target';

const BATCH_ROWS = 2000;
const MAX_PROBLEMS = 100;

function refuseIfAny(problems: ImportProblem[]) {
  if (problems.length > 0) {
    throw new ApiError(422, 'import_refused', 'The file was refused and nothing changed.', {
      problems: problems.slice(0, MAX_PROBLEMS),
    });
  }
}

async function stage(db: Db, kind: Kind, rows: object[]) {
  const types = {
    ...Object.fromEntries(Object.entries(kind.columns).map(([name, {sqlType}]) => [name, sqlType])),
    ...kind.derivedColumns,
  };
  const columns = Object.entries(types).map(
    ([name, type]) =>
      sql`${sql.id(name)} ${sql.raw(type === 'text' ? 'text collate "default"' : type)}`,
  );
  await sql`create temp table staged ("row" int, ${sql.join(columns)}) on commit drop`.execute(db);
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = JSON.stringify(rows.slice(start, start + BATCH_ROWS));
    await sql`insert into staged select * from jsonb_populate_recordset(null::staged, ${batch})`.execute(
      db,
    );
  }
  const key = sql.join(kind.key.map(name => sql.id(name)));
  await sql`delete from staged where "row" not in (select max("row") from staged group by ${key})`.execute(
    db,
  );
  await sql`analyze staged`.execute(db);
}

export async function runImport(
  ctx: Context,
  kindName: ImportKind,
  csv: string,
): Promise<ImportSummary> {
  const kind = KINDS[kindName];
  const {rows, header, problems} = readRows(kind, csv);
  refuseIfAny(problems);
  const staged = {from: sql`staged s`, has: (column: string) => header.includes(column)};
  const summary = await inTransaction(ctx, async tx => {
    await stage(tx.db, kind, rows);
    for (const {column, isBad, message} of kind.checks ?? []) {
      const bad = await sql<{
        row: number;
      }>`select s.row from ${staged.from} where ${isBad(staged)} order by 1 limit ${MAX_PROBLEMS}`.execute(
        tx.db,
      );
      problems.push(...bad.rows.map(({row}) => ({row, column, message})));
    }
    refuseIfAny(problems);
    await kind.before?.(tx, staged);
    const written = [];
    for (const target of kind.targets) {
      written.push(await writeTarget(tx.db, target, staged));
    }
    await kind.after?.(tx, staged);
    const added = written[0]?.added ?? 0;
    const changed = Math.min(
      new Set(written.flatMap(each => each.changedRows)).size,
      rows.length - added,
    );
    return {
      kind: kindName,
      rows: rows.length,
      added,
      changed,
      unchanged: rows.length - added - changed,
    };
  });
  if (rows.length > BATCH_ROWS) {
    await tidyEmbedded(ctx);
  }
  return summary;
}
