import {day} from '@supply/contract/fields';
import {MINUTES_PER_DAY, type OpenSpan} from '@supply/contract/store-hours';
import {type Column, type Notation, reject, textColumn} from './column';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** A time that ERPs put after a date. One with a zone may fall on another date here, so only midnight passes. */
const TIME_OF_DAY = /[T ](\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?|00:00:00(\.0+)?(Z|[+-]00:?00))$/i;

function monthNumber(name: string) {
  const index = MONTHS.findIndex(month => name.length >= 3 && month.startsWith(name.toLowerCase()));
  return index < 0 ? name : String(index + 1);
}

/** Every year, month and day that the parts of a date could stand for. */
function orderings([first = '', second = '', third = '']: string[], {dates}: Notation) {
  if (first.length === 4 && /^\d/.test(first)) {
    return [[first, monthNumber(second), third]];
  }
  const year = third.length === 2 ? `20${third}` : third;
  const monthFirst = [year, monthNumber(first), second];
  const dayFirst = [year, monthNumber(second), first];
  if (/^\D/.test(first) || /^\D/.test(second)) {
    return [/^\D/.test(first) ? monthFirst : dayFirst];
  }
  if (dates) {
    return [dates === 'month-first' ? monthFirst : dayFirst];
  }
  return [monthFirst, dayFirst, ...(third.length === 2 ? [[`20${first}`, second, third]] : [])];
}

function readDate(cell: string, notation: Notation) {
  const parts = cell
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[-/.,\s]+/);
  const [date, other] = new Set(
    (parts.length === 3 ? orderings(parts, notation) : [])
      .map(ordering => ordering.map(part => part.padStart(2, '0')).join('-'))
      .filter(iso => day.safeParse(iso).success),
  );
  if (other) {
    reject(
      `could be ${date} or ${other}. Write dates as YYYY-MM-DD, or set the dates option to month-first or day-first.`,
    );
  }
  return date ?? reject(`is not a ${notation.dates ?? 'valid'} date. Write it as YYYY-MM-DD.`);
}

export const date: Column = {sqlType: 'date', read: readDate};

/** NaN if it is no time of day. */
function minutesIn(time: string) {
  const [, hour, minute, half] = /^(\d\d?)(?::([0-5]\d)(?::00)?)?(?:([ap])m)?$/.exec(time) ?? [];
  const hours = Number(hour);
  if (!half) {
    return hours * 60 + Number(minute);
  }
  return hours > 12 ? NaN : ((hours % 12) + (half === 'p' ? 12 : 0)) * 60 + Number(minute ?? 0);
}

function readHours(cell: string): OpenSpan | null {
  const written = cell.toLowerCase().replace(/\s/g, '');
  if (written === 'closed') {
    return null;
  }
  const [opens = NaN, until = NaN, ...rest] = written.split(/[-–—]/).map(minutesIn);
  if (!(opens <= MINUTES_PER_DAY && until <= MINUTES_PER_DAY) || rest.length > 0) {
    reject('is not a span of hours. Write it as 10:00-21:00, or closed.');
  }
  const closes = until === 0 && opens > 0 ? MINUTES_PER_DAY : until;
  return opens < closes
    ? {opens, closes}
    : reject('does not close after it opens. Use the 24-hour clock; all day is 00:00-24:00.');
}

export const hours: Column = {sqlType: 'jsonb', read: readHours};

function zoneNamed(name: string) {
  try {
    return new Intl.DateTimeFormat('en', {timeZone: name}).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/** Abbreviations and offsets are refused, because they ignore daylight saving time. */
export const timeZone = textColumn(cell => {
  const known = /\/|^UTC$/i.test(cell) && zoneNamed(cell);
  if (!known) {
    reject('is not a time zone. Write a name such as America/Chicago.');
  }
  // Node answers some names with an older alias, which PostgreSQL may lack.
  return known.toLowerCase() === cell.toLowerCase() ? known : cell;
});
