import {TZDate} from '@date-fns/tz';
import {MINUTE, shifted} from './time';

/** Minutes after local midnight. */
export interface OpenSpan {
  opens: number;
  closes: number;
}

export interface StoreSchedule {
  timeZone: string;
  /** Monday to Sunday; null is closed. */
  week: (OpenSpan | null)[];
  closedDates: string[];
}

const PICKING_MS = 60 * MINUTE;
/** The hour of picking, and a quarter of an hour to come and collect. */
const NEEDED_BEFORE_CLOSE_MS = 75 * MINUTE;
const DAYS_TO_LOOK_AHEAD = 60;

/** When the store opens and closes on the local date `daysAhead` of `from`; null if it does not. */
export function openingOn(store: StoreSchedule, from: Date, daysAhead: number) {
  const local = new TZDate(from, store.timeZone);
  const date = new Date(
    Date.UTC(local.getFullYear(), local.getMonth(), local.getDate() + daysAhead),
  );
  const span = store.week[(date.getUTCDay() + 6) % 7];
  if (!span || store.closedDates.includes(date.toISOString().slice(0, 10))) {
    return null;
  }
  const at = (minutes: number) =>
    new Date(
      +new TZDate(
        date.getUTCFullYear(),
        date.getUTCMonth(),
        date.getUTCDate(),
        0,
        minutes,
        store.timeZone,
      ),
    );
  return {opens: at(span.opens), closes: at(span.closes)};
}

/** Null for a store that does not open in the next two months. */
export function readyBy(store: StoreSchedule, submittedAt: Date) {
  for (let daysAhead = 0; daysAhead < DAYS_TO_LOOK_AHEAD; daysAhead++) {
    const opening = openingOn(store, submittedAt, daysAhead);
    if (opening) {
      const start = opening.opens > submittedAt ? opening.opens : submittedAt;
      if (shifted(start, NEEDED_BEFORE_CLOSE_MS) <= opening.closes) {
        return shifted(start, PICKING_MS);
      }
    }
  }
  return null;
}
