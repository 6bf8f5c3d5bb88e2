import {MINUTES_PER_DAY, momentOf, spanOn, type StoreSchedule, wallClock} from './store-hours';
import {DAY, MINUTE, shifted} from './time';

const PICKING_MS = 60 * MINUTE;
/** The hour of picking, and a quarter of an hour to come and collect. */
const NEEDED_BEFORE_CLOSE_MS = 75 * MINUTE;
const DAYS_TO_LOOK_AHEAD = 60;

/** When the store opens on the date of a `wallClock`, and when it next closes. */
function openingOn(store: StoreSchedule, wall: Date) {
  const span = spanOn(store, wall);
  if (!span) {
    return null;
  }
  // Midnight is no closing time for a store whose next day starts then.
  const next = span.closes === MINUTES_PER_DAY ? spanOn(store, shifted(wall, DAY)) : null;
  const closes = span.closes + (next?.opens === 0 ? next.closes : 0);
  const midnight = new Date(Math.floor(wall.getTime() / DAY) * DAY);
  const at = (minutes: number) => momentOf(shifted(midnight, minutes * MINUTE), store.timeZone);
  return {opens: at(span.opens), closes: at(closes)};
}

/** Null for a store that does not open in the next two months. */
export function readyBy(store: StoreSchedule, submittedAt: Date) {
  const today = wallClock(submittedAt, store.timeZone);
  for (let daysAhead = 0; daysAhead < DAYS_TO_LOOK_AHEAD; daysAhead++) {
    const opening = openingOn(store, shifted(today, daysAhead * DAY));
    if (opening) {
      const start = opening.opens > submittedAt ? opening.opens : submittedAt;
      if (shifted(start, NEEDED_BEFORE_CLOSE_MS) <= opening.closes) {
        return shifted(start, PICKING_MS);
      }
    }
  }
  return null;
}
