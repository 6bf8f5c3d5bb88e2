import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import {min} from 'date-fns/min';
import {sql} from 'kysely';
import type {DateRange} from '@supply/contract/spend';
import {DAY, shifted} from '@supply/contract/time';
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

const midnightNear = (moment: Date) => new Date(Math.round(moment.getTime() / DAY) * DAY);

const monthStart = (moment: Date, monthsOn = 0) =>
  new Date(Date.UTC(moment.getUTCFullYear(), moment.getUTCMonth() + monthsOn));

/** Adds what lies from `start` to `end`, or takes it away if `end` comes first. */
const signed = (start: Date, end: Date) =>
  start <= end ? {start, end, sign: 1} : {start: end, end: start, sign: -1};

/** The months around the days, less the days outside them. A few days are quicker to add up. */
function keptBetween(first: Date, last: Date, now: Date) {
  const opening = monthStart(first);
  const closing = monthStart(shifted(last, -DAY), 1);
  const pastOf = (start: Date, end: Date) => differenceInMilliseconds(min([end, now]), start);
  return 2 * pastOf(first, last) <= pastOf(opening, closing)
    ? [{unit: 'day', ...signed(first, last)}]
    : [
        {unit: 'month', ...signed(opening, closing)},
        {unit: 'day', ...signed(first, opening)},
        {unit: 'day', ...signed(closing, last)},
      ];
}

/**
 * Restates spans as runs of UTC months and days, whose sums are `kept`, and the `edges` by which those
 * differ from the spans, which are read order by order. Both are SQL relations named `span`.
 */
export function splitSpans(spans: Span[], now: Date) {
  // The future has no orders, so an edge there is free.
  const anchorOf = (moment: Date) =>
    moment > now ? monthStart(shifted(midnightNear(moment), -DAY), 1) : midnightNear(moment);
  const relationOf = (partsOf: (span: Span) => Omit<Span, 'month'>[]) => {
    const rows = spans
      .flatMap(span => partsOf(span).map(part => ({month: span.month, ...part})))
      .filter(({start, end}) => start < end);
    return sql`json_to_recordset(${JSON.stringify(rows)}::text::json)
      as span(month text, unit text, start timestamptz, "end" timestamptz, sign int)`;
  };
  return {
    kept: relationOf(({start, end}) => keptBetween(anchorOf(start), anchorOf(end), now)),
    edges: relationOf(({start, end}) => [
      signed(start, anchorOf(start)),
      signed(anchorOf(end), end),
    ]),
  };
}

export type Split = ReturnType<typeof splitSpans>;

/** The spans as one, for figures that are not told apart by month. */
export const splitWholeRange = (spans: Span[], now: Date) =>
  splitSpans(
    spans.slice(0, 1).map(first => ({...first, end: (spans.at(-1) ?? first).end})),
    now,
  );
