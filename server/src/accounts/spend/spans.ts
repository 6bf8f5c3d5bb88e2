import {sql} from 'kysely';
import type {DateRange} from '@supply/contract/spend';
import type {Caller} from '../../platform/caller';
import type {Db} from '../../platform/database/db';

/** The part of a range that lies in one of the company's months. */
export interface Span {
  month: string;
  start: Date;
  end: Date;
}

/** Leaves out the months before the company's first order and after its last. */
export async function monthSpans(db: Db, {companyId, company}: Caller, {from, to}: DateRange) {
  const {timeZone} = company;
  const {rows} = await sql<Span>`
    select to_char(month, 'YYYY-MM') as month,
      greatest(month, ${from}::date) at time zone ${timeZone} as start,
      least(month + interval '1 month', ${to}::date + 1) at time zone ${timeZone} as end
    from (
      select min(created_at) at time zone ${timeZone} as first,
        max(created_at) at time zone ${timeZone} as last
      from orders where company_id = ${companyId}
    ) ordered, generate_series(
      date_trunc('month', greatest(first, ${from}::date)), least(last, ${to}::date), '1 month') month
    where first is not null order by 1`.execute(db);
  return rows;
}

/** The start of a UTC month with few orders between it and the moment. The future has none. */
function anchorOf(moment: Date, now: Date) {
  const at = moment.getTime();
  const before = Date.UTC(moment.getUTCFullYear(), moment.getUTCMonth());
  const after = Date.UTC(moment.getUTCFullYear(), moment.getUTCMonth() + 1);
  return new Date(Math.min(after, now.getTime()) - at < at - before ? after : before);
}

/** Counts the orders from `start` to `end`, or takes them away if `end` comes first. */
const edge = (month: string, start: Date, end: Date) =>
  start <= end ? {month, start, end, sign: 1} : {month, start: end, end: start, sign: -1};

/**
 * Restates spans as whole UTC months, whose sums are kept, and the edges by which those differ from
 * the spans, which are read order by order. Both are SQL relations named `span`.
 */
export function splitSpans(spans: Span[], now: Date) {
  const parts = spans.map(({month, start, end}) => {
    const first = anchorOf(start, now);
    const last = anchorOf(end, now);
    return {
      whole: {month, start: first, end: last},
      edges:
        first < last
          ? [edge(month, start, first), edge(month, last, end)]
          : [edge(month, start, end)],
    };
  });
  const relationOf = (rows: Span[]) => sql`json_to_recordset(${JSON.stringify(rows)}::text::json)
    as span(month text, start timestamptz, "end" timestamptz, sign int)`;
  return {
    wholeMonths: relationOf(parts.map(part => part.whole)),
    edges: relationOf(parts.flatMap(part => part.edges)),
  };
}

/** The spans as one, for figures that are not told apart by month. */
export const splitWholeRange = (spans: Span[], now: Date) =>
  splitSpans(
    spans.slice(0, 1).map(first => ({...first, end: (spans.at(-1) ?? first).end})),
    now,
  );
