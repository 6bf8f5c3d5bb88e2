import {sql} from 'kysely';
import type {Kind, Sql, Staged, Target} from '../kind';

export const allOf = (conditions: Sql[]) =>
  sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
export const anyOf = (conditions: Sql[]) =>
  sql`(${sql.join([sql`false`, ...conditions], sql` or `)})`;

export const keysMatch = ({key}: Target) =>
  allOf(Object.entries(key).map(([name, value]) => sql`${sql.id('t', name)} = ${value}`));

export const isStored = (target: Target) =>
  sql`exists (select from ${sql.id(target.table)} t where ${keysMatch(target)})`;

export const keyInWords = ({key}: Kind) =>
  sql<string>`concat_ws(' / ', ${sql.join(key.map(name => sql.id('s', name)))})`;

export interface Assignment {
  name: string;
  value: Sql;
  /** What the file calls it. Absent if the file leaves it out, so that only new rows get it. */
  givenAs?: string;
}

export const differs = ({name, value}: Assignment) =>
  sql`${sql.id('t', name)} is distinct from (${value})`;

export function assignmentsOf(kind: Kind, target: Target, staged: Staged): Assignment[] {
  const assignments = Object.entries(target.values).map(([name, source]) => {
    const {sql: value, from} =
      typeof source === 'string' ? {sql: sql.id('s', source), from: [source]} : source;
    return {name, value, givenAs: from.filter(staged.has).join('/') || undefined};
  });
  return kind.returnsByClearing && staged.isComplete
    ? [...assignments, {name: kind.returnsByClearing, value: sql`false`, givenAs: 'remove'}]
    : assignments;
}

export const retirementOf = ({removal}: Kind): Assignment[] =>
  Object.entries(removal === 'delete' ? {} : removal).map(([name, value]) => ({
    name,
    value: sql.lit(value),
  }));
