import {sql} from 'kysely';
import type {ImportChange} from '@supply/contract/imports';
import type {Db} from '../../platform/database/db';
import type {Kind, Staged, Target} from '../kind';
import {anyOf, assignmentsOf, differs, keyInWords, keysMatch, retirementOf} from './target-sql';

export type Outcome = ImportChange['outcome'];

const MAX_CHANGES_SHOWN = 100;

async function compareTarget(kind: Kind, target: Target, index: number, staged: Staged) {
  const given = assignmentsOf(kind, target, staged).filter(({givenAs}) => givenAs);
  const isNew = sql`${sql.id('t', Object.keys(target.key)[0] ?? '')} is null`;
  const isStillThere =
    kind.removal === 'delete' ? sql`true` : anyOf(retirementOf(kind).map(differs));
  const isRemoved = index === 0 ? sql`not ${isNew} and ${isStillThere}` : sql`false`;
  const names = given.map(
    each => sql`case when ${differs(each)} then ${sql.lit(each.givenAs)} end`,
  );
  await sql`
    insert into changes
    select s.row, ${sql.lit(index)},
      case when s.remove then 'removed' when ${isNew} then 'added' else 'changed' end,
      case when not s.remove and not ${isNew} then array_remove(array[${sql.join(names)}]::text[], null) end
    from staged s left join ${sql.id(target.table)} t on ${keysMatch(target)}
    where case
      when s.remove then ${isRemoved}
      else ${isNew} or ${anyOf(given.map(differs))}
    end`.execute(staged.db);
}

/** A row that is new to a later target only is a changed row. */
const OUTCOME_OF_ROW = sql`coalesce(min(outcome) filter (where target = 0), 'changed')`;

/** Lists in the table `changes` what each row would do to each target, and counts it. Locks nothing. */
export async function compare(kind: Kind, staged: Staged) {
  const {db} = staged;
  await sql`create temp table changes ("row" int, target int, outcome text, columns text[]) on commit drop`.execute(
    db,
  );
  for (const [index, target] of kind.targets.entries()) {
    await compareTarget(kind, target, index, staged);
  }
  await sql`analyze changes ("row", target, outcome)`.execute(db);
  const {rows} = await sql<{outcome: Outcome; count: number}>`
    select outcome, count(*) from (select ${OUTCOME_OF_ROW} as outcome from changes group by "row") each_row
    group by outcome`.execute(db);
  const counts: Record<Outcome, number> = {added: 0, changed: 0, removed: 0};
  rows.forEach(({outcome, count}) => (counts[outcome] = count));
  return counts;
}

export async function countReplaced(db: Db, {replaces, targets: [{table}]}: Kind) {
  const counted =
    replaces &&
    (await sql<{count: number}>`select count(*) from ${sql.id(table)} t where ${replaces}`.execute(
      db,
    ));
  return counted?.rows[0]?.count ?? 0;
}

export async function firstChanges(db: Db, kind: Kind) {
  const {rows} = await sql<ImportChange>`
    select s.row, ${keyInWords(kind)} as key, outcome, columns
    from staged s join (
      select "row", ${OUTCOME_OF_ROW} as outcome, array_remove(array_agg(name), null) as columns
      from changes left join unnest(columns) name on true
      group by "row" order by "row" limit ${MAX_CHANGES_SHOWN}
    ) first using ("row") order by s.row`.execute(db);
  return rows;
}
