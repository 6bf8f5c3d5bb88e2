import {SECOND} from '@supply/contract/time';
import {store} from '../features/store';
import {pushEdits, syncNow} from './sync';
import {whenActive} from './when-active';

const PULL_EVERY_MS = 30 * SECOND;
/** Lets the tap be drawn first, and a run of taps go as one request. */
const PUSH_AFTER_MS = 200;

/** Syncs after each edit and whenever the app is active. Returns the stop. */
export function keepInSync() {
  let newestEdit = store.getState().queue.at(-1);
  let pushTimer: ReturnType<typeof setTimeout> | undefined;
  const stopWatchingEdits = store.subscribe(() => {
    const edit = store.getState().queue.at(-1);
    if (edit && edit !== newestEdit) {
      clearTimeout(pushTimer);
      pushTimer = setTimeout(() => void pushEdits(), PUSH_AFTER_MS);
    }
    newestEdit = edit;
  });
  const stopPulling = whenActive(PULL_EVERY_MS, () => void syncNow());
  return () => {
    clearTimeout(pushTimer);
    stopWatchingEdits();
    stopPulling();
  };
}
