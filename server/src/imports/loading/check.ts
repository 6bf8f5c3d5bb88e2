import {sql} from 'kysely';
import type {ImportProblem} from '@supply/contract/imports';
import {columnsOf, type Kind, requiredLeftOut, type Sql, type Staged} from '../kind';
import {MAX_PROBLEMS, quoted, refuseIfAny} from '../refusal';
import {allOf, isStored, keyInWords, keysMatch} from './target-sql';

/** A key that repeats with the same values counts once. With other values it is refused. */
export async function settleRepeatedKeys(kind: Kind, {db, has}: Staged) {
  const identity = (kind.identity ?? kind.key).map(name => sql`lower(${sql.id(name)}) collate "C"`);
  await sql`create temp table repeats ("row" int, earlier int) on commit drop`.execute(db);
  const {numAffectedRows: repeats} = await sql`
    insert into repeats
    select * from (
      select "row", min("row") over (partition by ${sql.join(identity)}) as earlier from staged
    ) numbered where "row" > earlier`.execute(db);
  if (!repeats) {
    return;
  }
  const compared = Object.keys(columnsOf(kind)).filter(
    name => has(name) && !(kind.identity && kind.key.includes(name)),
  );
  const cases = compared.map(
    name =>
      sql`when ${sql.id('s', name)} is distinct from ${sql.id('e', name)} then ${sql.lit(name)}`,
  );
  const {rows} = await sql<{row: number; earlier: number; key: string; column: string}>`
    select * from (
      select s.row, earlier, ${keyInWords(kind)} as key,
        case when false then '' ${sql.join(cases, sql` `)} end as "column"
      from repeats join staged s using ("row") join staged e on e.row = earlier
    ) pairs where "column" is not null order by "row" limit ${MAX_PROBLEMS}`.execute(db);
  refuseIfAny(
    rows.map(({row, earlier, key, column}) => ({
      row,
      column,
      message: `${quoted(key)} is also on row ${earlier}, with another value here. Keep one of the two rows.`,
    })),
  );
  await sql`delete from staged using repeats where staged.row = repeats.row`.execute(db);
}

async function rowsWhere({db}: Staged, shown: Sql, isBad: Sql) {
  // Without the fence, the limit tempts the planner into comparing every row with every other.
  const {rows} = await sql<{row: number; shown: string | null}>`
    with bad as materialized (select s.row, ${shown}::text as shown from staged s where not s.remove and ${isBad})
    select * from bad order by "row" limit ${MAX_PROBLEMS}`.execute(db);
  return rows.map(({row, shown: value}) => ({row, shown: quoted(value ?? '')}));
}

async function incompleteNewRows(kind: Kind, staged: Staged): Promise<ImportProblem[]> {
  const lacking = requiredLeftOut(kind, staged.has);
  const isNew = sql`not ${isStored(kind.targets[0])}`;
  const rows = lacking.length > 0 ? await rowsWhere(staged, keyInWords(kind), isNew) : [];
  return rows.map(({row, shown}) => ({
    row,
    column: lacking[0],
    message: `${shown} is new, and the file lacks what a new row needs. Correct the key, or add: ${lacking.join(', ')}.`,
  }));
}

/** A new key that is a stored one in another letter case, or without its leading zeros. */
async function lookalikeKeys(kind: Kind, staged: Staged): Promise<ImportProblem[]> {
  const [target] = kind.targets;
  const folded = (value: Sql) => sql`lower(ltrim(${value} collate "default", '0'))`;
  const keys = Object.entries(target.key).map(([name, value]) => ({own: sql.id('t', name), value}));
  const looksAlike = allOf([
    ...keys.map(({own, value}) => sql`${folded(own)} = ${folded(value)}`),
    ...keys.map(({own, value}) => sql`length(${own}) >= length(${value})`),
  ]);
  const isListedToo = sql`exists (select from staged s where ${keysMatch(target)})`;
  const {rows} = await sql<{row: number; key: string; stored: string}>`
    with new as materialized (select "row", ${sql.join(kind.key.map(name => sql.id(name)))} from staged s where not ${isStored(target)}),
    twins as materialized (
      select s.row, ${keyInWords(kind)} as key, concat_ws(' / ', ${sql.join(keys.map(({own}) => own))}) as stored
      from new s join ${sql.id(target.table)} t on ${looksAlike}
      where exists (select from new) and not ${isListedToo})
    select * from twins order by "row" limit ${MAX_PROBLEMS}`.execute(staged.db);
  return rows.map(({row, key, stored}) => ({
    row,
    column: kind.key.at(-1),
    message: `${quoted(key)} is the stored ${quoted(stored)} in another letter case or without its leading zeros. Write it as it is stored.`,
  }));
}

/** Refuses rows that make no sense beside the others or beside what is stored. */
export async function checkAgainstStored(kind: Kind, staged: Staged) {
  refuseIfAny(kind.coinsKeys ? await lookalikeKeys(kind, staged) : []);
  refuseIfAny(await incompleteNewRows(kind, staged));
  await kind.prepare?.(staged);
  const problems = new Map<number, ImportProblem>();
  for (const {column, isBad, message} of kind.checks ?? []) {
    if (staged.has(column)) {
      const bad = await rowsWhere(staged, sql.id('s', column), sql`(${await isBad(staged)})`);
      // A row's first problem is often the cause of its others.
      bad
        .filter(({row}) => !problems.has(row))
        .forEach(({row, shown}) =>
          problems.set(row, {row, column, message: `${shown} ${message}`}),
        );
    }
  }
  refuseIfAny([...problems.values()]);
}
