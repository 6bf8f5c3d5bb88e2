import {formatReadyBy, wallClock} from '@supply/contract/store-hours';

/** "3:10 PM today", marked as the store's time where the phone's clock shows another hour. */
export function timeAtStore(moment: string, {timeZone}: {timeZone: string}) {
  const now = new Date();
  const isOtherZone = wallClock(now, timeZone).getUTCHours() !== now.getHours();
  return formatReadyBy(moment, timeZone, now) + (isOtherZone ? ', store time' : '');
}
