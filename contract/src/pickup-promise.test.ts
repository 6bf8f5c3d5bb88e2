import {TZDate} from '@date-fns/tz';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatMiles, milesBetween} from './distance';
import {readyBy} from './pickup-promise';
import {
  formatReadyBy,
  hoursInWords,
  hoursToday,
  promiseInWords,
  momentOf,
  wallClock,
} from './store-hours';

const weekday = {opens: 600, closes: 1290};
const chicago = {
  timeZone: 'America/Chicago',
  week: [...Array(6).fill(weekday), {opens: 660, closes: 1140}],
  closedDates: [],
};
const alwaysOpen = {...chicago, week: Array(7).fill({opens: 0, closes: 1440})};
const closedThursday = {closedDates: ['2027-01-07']};

// 2027-01-06 is a Wednesday.
test.each([
  ['2027-01-06T14:10-06:00', {}, '2027-01-06T15:10-06:00', 'Ready in 1 hour'],
  ['2027-01-06T08:00-06:00', {}, '2027-01-06T11:00-06:00', 'Ready today 11:00 AM'],
  ['2027-01-06T20:15-06:00', {}, '2027-01-06T21:15-06:00', 'Ready in 1 hour'],
  ['2027-01-06T20:16-06:00', {}, '2027-01-07T11:00-06:00', 'Ready tomorrow 11:00 AM'],
  ['2027-01-06T20:16-06:00', closedThursday, '2027-01-08T11:00-06:00', 'Ready Fri 11:00 AM'],
  ['2027-03-13T21:00-06:00', {}, '2027-03-14T17:00Z', 'Ready tomorrow 12:00 PM'],
  ['2027-11-06T21:00-05:00', {}, '2027-11-07T18:00Z', 'Ready tomorrow 12:00 PM'],
  ['2027-01-06T23:30-06:00', alwaysOpen, '2027-01-07T00:30-06:00', 'Ready in 1 hour'],
  [
    '2027-01-06T23:30-06:00',
    {...alwaysOpen, ...closedThursday},
    '2027-01-08T01:00-06:00',
    'Ready Fri 1:00 AM',
  ],
])('submitted at %s with %j is ready by %s', (submitted, changes, expected, words) => {
  const promise = readyBy({...chicago, ...changes}, new Date(submitted));
  expect(promise).toEqual(new Date(expected));
  expect(promiseInWords(promise, chicago.timeZone, submitted)).toBe(words);
});

test('a store that is never open for long enough promises nothing', () => {
  const week = [{opens: 600, closes: 670}, ...Array(6).fill(null)];
  expect(readyBy({...chicago, week}, new Date('2027-01-06T12:00Z'))).toBeNull();
});

const moments = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

test('a store that never closes always promises one hour, also as the clocks change', () => {
  const examples = [[new Date('2027-03-14T07:30Z')], [new Date('2027-11-07T06:30Z')]];
  fc.assert(
    fc.property(moments, now => readyBy(alwaysOpen, now) - now === 3_600_000),
    {seed: 5, examples},
  );
});

test('the wall clock agrees with the time zone library', () => {
  const zones = fc.constantFrom('America/Chicago', 'America/St_Johns', 'Pacific/Honolulu');
  fc.assert(
    fc.property(moments, zones, (moment, zone) => {
      expect(wallClock(moment, zone).toISOString().slice(0, 16)).toBe(
        new TZDate(moment, zone).toISOString().slice(0, 16),
      );
      const wall = wallClock(moment, zone);
      expect(wallClock(momentOf(wall, zone), zone)).toEqual(wall);
    }),
    {
      seed: 5,
      examples: ['2027-01-06T06:05Z', '2027-03-14T08:00Z', '2027-11-07T08:00Z'].map(at => [
        new Date(at),
        'America/Chicago',
      ]),
    },
  );
});

test("hours and far-off promises read in the store's own calendar", () => {
  const wednesdayNight = '2027-01-07T03:00Z';
  const store = {...chicago, ...closedThursday};
  expect(hoursToday(store, wednesdayNight)).toBe('Open 10:00 AM – 9:30 PM today');
  expect(hoursToday(store, '2027-01-07T18:00Z')).toBe('Closed today');
  expect(hoursToday(alwaysOpen, wednesdayNight)).toBe('Open 24 hours today');
  expect(hoursInWords([...Array(5).fill(weekday), {opens: 720, closes: 1440}, null])).toBe(
    'Mon–Fri 10:00 AM – 9:30 PM, Sat 12:00 PM – 12:00 AM, Sun closed',
  );
  expect(formatReadyBy('2027-01-13T17:00Z', store.timeZone, wednesdayNight)).toBe(
    '11:00 AM on Jan 13',
  );
});

test('a degree of latitude is 69.1 miles, and one of longitude half that at 60° north', () => {
  expect(formatMiles(milesBetween({lat: 44, lng: -93}, {lat: 45, lng: -93}))).toBe('69.1 mi');
  expect(formatMiles(milesBetween({lat: 60, lng: 179.5}, {lat: 60, lng: -179.5}))).toBe('34.5 mi');
});
