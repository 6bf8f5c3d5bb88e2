import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {DateRange} from '@supply/contract/spend';

// Days (`YYYY-MM-DD`) and months (`YYYY-MM`) are the company's, and read the same in any time zone.

export const toDay = (date: Date) => format(date, 'yyyy-MM-dd');

export const formatDay = (day: string, pattern = 'MMM d, yyyy') => format(parseISO(day), pattern);

export function formatRange({from, to}: DateRange) {
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return from === to
    ? formatDay(to)
    : `${formatDay(from, isOneYear ? 'MMM d' : undefined)} – ${formatDay(to)}`;
}

export const monthsIn = ({from, to}: DateRange) =>
  eachMonthOfInterval({start: parseISO(from), end: parseISO(to)}).map(first =>
    format(first, 'yyyy-MM'),
  );

/** The days of a month that lie within a range. */
export function daysOfMonth(month: string, {from, to}: DateRange): DateRange {
  const [first, last] = [`${month}-01`, toDay(endOfMonth(parseISO(month)))];
  return {from: from > first ? from : first, to: to < last ? to : last};
}
