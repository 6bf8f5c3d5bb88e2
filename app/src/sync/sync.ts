import {onlineManager} from '@tanstack/react-query';
import {syncEdits} from '@supply/contract/edits';
import {withLock} from '../device/lock';
import {persistor, store} from '../features/store';
import {call} from '../services/api';
import {queryClient} from '../services/query-client';
import {showToast} from '../utils/toasts';
import {drainQueue} from './drain-queue';

/** The outcome of the latest sync is kept as a query, so that screens can show its failure. */
export const SYNC_KEY = ['sync'];

let last = Promise.resolve();
let isWaiting = false;
let wantsAllLists = false;

async function run() {
  const allLists = wantsAllLists;
  isWaiting = false;
  wantsAllLists = false;
  if (store.getState().session.status !== 'signed-in' || !onlineManager.isOnline()) {
    return;
  }
  const failure = await withLock('queue', () =>
    drainQueue(
      {
        store,
        persistor,
        post: body => call(syncEdits, {body}),
        onRefused: message => showToast(`A change was not saved. ${message}`, 'bad'),
      },
      allLists,
    ),
  ).then(
    () => null,
    (error: unknown) => error,
  );
  queryClient.setQueryData(SYNC_KEY, {failure});
}

/** Runs after any sync in progress. It never rejects: what fails stays queued. */
export function pushEdits() {
  if (!isWaiting) {
    isWaiting = true;
    last = last.then(run);
  }
  return last;
}

/** Pushes the edits, and also fetches what other people and devices have done to any list. */
export function syncNow() {
  wantsAllLists = true;
  return pushEdits();
}
