import {TZDate} from '@date-fns/tz';
import {formatISO} from 'date-fns/formatISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfQuarter} from 'date-fns/startOfQuarter';
import {startOfYear} from 'date-fns/startOfYear';
import {subMonths} from 'date-fns/subMonths';
import {sql} from 'kysely';
import type {DateRange, SpendPeriod} from '@supply/contract/spend';
import {startOfDay} from '../orders/find-orders';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';

const STARTS: Record<SpendPeriod, (today: TZDate) => TZDate> = {
  month: startOfMonth,
  quarter: startOfQuarter,
  year: startOfYear,
  last12: today => subMonths(startOfMonth(today), 11),
};

const dayOf = (date: TZDate) => formatISO(date, {representation: 'date'});

export const todayOf = ({now}: Context, {company}: Caller) =>
  dayOf(new TZDate(now(), company.timeZone));

/** The period up to a day. */
export const periodTo = (to: string, period: SpendPeriod): DateRange => ({
  from: dayOf(STARTS[period](new TZDate(to, 'UTC'))),
  to,
});

export const orderedWithin = ({company}: Caller, {from, to}: DateRange) => sql<boolean>`
  orders.created_at >= ${startOfDay(from, company.timeZone)}
  and orders.created_at < ${startOfDay(to, company.timeZone, 1)}`;
