import {TZDate} from '@date-fns/tz';
import {formatISO} from 'date-fns/formatISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfQuarter} from 'date-fns/startOfQuarter';
import {startOfYear} from 'date-fns/startOfYear';
import {subMonths} from 'date-fns/subMonths';
import {sql} from 'kysely';
import type {DateRange, SpendQuery} from '@supply/contract/spend';
import {startOfDay} from '../orders/find-orders';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {invalid} from '../platform/errors';

const STARTS: Record<SpendQuery['period'], (today: TZDate) => TZDate> = {
  month: startOfMonth,
  quarter: startOfQuarter,
  year: startOfYear,
  last12: today => subMonths(startOfMonth(today), 11),
};

const dayOf = (date: TZDate) => formatISO(date, {representation: 'date'});

export const todayOf = ({now}: Context, {company}: Caller) =>
  dayOf(new TZDate(now(), company.timeZone));

export function rangeOf(ctx: Context, caller: Caller, query: SpendQuery): DateRange {
  const to = query.to ?? todayOf(ctx, caller);
  const from = query.from ?? dayOf(STARTS[query.period](new TZDate(to, 'UTC')));
  if (from > to) {
    throw invalid('from', 'The first day cannot be after the last.');
  }
  return {from, to};
}

export const orderedWithin = ({company}: Caller, {from, to}: DateRange) => sql<boolean>`
  orders.created_at >= ${startOfDay(from, company.timeZone)}
  and orders.created_at < ${startOfDay(to, company.timeZone, 1)}`;
