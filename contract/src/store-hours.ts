import {z} from 'zod';
import {DAY, HOUR, MINUTE, shifted} from './time';

export const MINUTES_PER_DAY = 24 * 60;

/** Minutes after local midnight. */
const openSpan = z.object({opens: z.int(), closes: z.int()});
export type OpenSpan = z.infer<typeof openSpan>;

export const storeSchedule = z.object({
  timeZone: z.string(),
  /** Monday to Sunday; null is closed. */
  week: z.array(openSpan.nullable()),
  closedDates: z.array(z.string()),
});
export type StoreSchedule = z.infer<typeof storeSchedule>;

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const clocks = new Map<string, Intl.DateTimeFormat>();

/**
 * What the clocks in a zone show, to the minute, in the UTC fields of a date. It asks Intl for plain
 * numbers only, because the phone's engine lacks the offset names that time zone libraries read.
 */
function readClock(moment: Date, timeZone: string) {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  clocks.set(timeZone, clock);
  const numbers = clock.format(moment).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute] = numbers.map(Number);
  // Without AM and PM, en-US calls the hour after midnight 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

const MAX_READINGS = 2000;
const readings = new Map<string, number>();

/** Remembers its readings, because Intl is slow and a chain's stores ask about the same few moments. */
export function wallClock(moment: Date | string, timeZone: string) {
  const date = new Date(moment);
  const key = `${timeZone} ${Math.floor(date.getTime() / MINUTE)}`;
  const reading = readings.get(key) ?? readClock(date, timeZone);
  if (readings.size >= MAX_READINGS) {
    readings.clear();
  }
  readings.set(key, reading);
  return new Date(reading);
}

/** The reverse of `wallClock`. The second step corrects a guess made across a change of the clocks. */
export function momentOf(wall: Date, timeZone: string) {
  const improve = (guess: Date) => shifted(guess, +wall - +wallClock(guess, timeZone));
  return improve(improve(wall));
}

const weekdayOf = (wall: Date) => (wall.getUTCDay() + 6) % 7;
const minutesOf = (wall: Date) => wall.getUTCHours() * 60 + wall.getUTCMinutes();
const dayNumberOf = (wall: Date) => Math.floor(wall.getTime() / DAY);

/** The store's hours on the date of a `wallClock`; null if it stays shut. */
export const spanOn = (store: StoreSchedule, wall: Date) =>
  store.closedDates.includes(wall.toISOString().slice(0, 10))
    ? null
    : (store.week[weekdayOf(wall)] ?? null);

function formatTime(minutes: number) {
  const hour = Math.floor(minutes / 60) % 24;
  return `${hour % 12 || 12}:${String(minutes % 60).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

function formatSpan(span: OpenSpan | null) {
  if (!span) {
    return 'closed';
  }
  return span.closes - span.opens === MINUTES_PER_DAY
    ? '24 hours'
    : `${formatTime(span.opens)} – ${formatTime(span.closes)}`;
}

/** The week with like days joined: `[{days: 'Mon–Sat', hours: '10:00 AM – 9:30 PM'}, …]`. */
export function weeklyHours(week: StoreSchedule['week']) {
  const hours = week.map(formatSpan);
  const firstDays = hours.flatMap((each, day) => (each === hours[day - 1] ? [] : [day]));
  return firstDays.map((first, index) => {
    const last = (firstDays[index + 1] ?? hours.length) - 1;
    return {
      days: WEEKDAYS[first] + (last > first ? `–${WEEKDAYS[last]}` : ''),
      hours: formatSpan(week[first] ?? null),
    };
  });
}

/** "Mon–Sat 10:00 AM – 9:30 PM, Sun closed" */
export const hoursInWords = (week: StoreSchedule['week']) =>
  weeklyHours(week)
    .map(({days, hours}) => `${days} ${hours}`)
    .join(', ');

/** "Open 10:00 AM – 9:30 PM today" or "Closed today", by the store's own calendar. */
export function hoursToday(store: StoreSchedule, now: Date | string) {
  const span = spanOn(store, wallClock(now, store.timeZone));
  return span ? `Open ${formatSpan(span)} today` : 'Closed today';
}

function dayAndTime(moment: Date | string, timeZone: string, now: Date | string) {
  const wall = wallClock(moment, timeZone);
  const daysAhead = dayNumberOf(wall) - dayNumberOf(wallClock(now, timeZone));
  const day =
    daysAhead >= 0 && daysAhead < 7
      ? (['today', 'tomorrow'][daysAhead] ?? WEEKDAYS[weekdayOf(wall)])
      : `${MONTHS[wall.getUTCMonth()]} ${wall.getUTCDate()}`;
  return {day, time: formatTime(minutesOf(wall)), isNear: daysAhead === 0 || daysAhead === 1};
}

/** In the store's time: "3:10 PM today", "11:00 AM tomorrow", "11:00 AM on Fri", "12:00 PM on Mar 14". */
export function formatReadyBy(readyBy: Date | string, timeZone: string, now: Date | string) {
  const {day, time, isNear} = dayAndTime(readyBy, timeZone, now);
  return `${time} ${isNear ? '' : 'on '}${day}`;
}

export const isWithinTheHour = (readyBy: Date | string, now: Date | string) =>
  new Date(readyBy).getTime() - new Date(now).getTime() <= HOUR;

/** "Ready in 1 hour", or "Ready tomorrow 11:00 AM" where the hour cannot start now. */
export function promiseInWords(readyBy: Date | string, timeZone: string, now: Date | string) {
  const {day, time} = dayAndTime(readyBy, timeZone, now);
  return isWithinTheHour(readyBy, now) ? 'Ready in 1 hour' : `Ready ${day} ${time}`;
}
