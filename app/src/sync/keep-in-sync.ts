import {SECOND} from '@supply/contract/time';
import {store} from '../features/store';
import {pushEdits, syncNow} from './sync';
import {whenActive} from './when-active';

const PULL_EVERY_MS = 30 * SECOND;

/** Syncs after each edit and whenever the app is active. Returns the stop. */
export function keepInSync() {
  let newestEdit = store.getState().queue.at(-1);
  const stopWatchingEdits = store.subscribe(() => {
    const edit = store.getState().queue.at(-1);
    if (edit && edit !== newestEdit) {
      void pushEdits();
    }
    newestEdit = edit;
  });
  const stopPulling = whenActive(PULL_EVERY_MS, () => void syncNow());
  return () => {
    stopWatchingEdits();
    stopPulling();
  };
}
