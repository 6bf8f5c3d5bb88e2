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

async function run() {
  isWaiting = false;
  if (store.getState().session.status !== 'signed-in' || !onlineManager.isOnline()) {
    return;
  }
  const failure = await withLock('queue', () =>
    drainQueue({
      store,
      persistor,
      post: body => call(syncEdits, {body}),
      onRefused: message => showToast(`A change was not saved. ${message}`, 'bad'),
    }),
  ).then(
    () => null,
    (error: unknown) => error,
  );
  queryClient.setQueryData(SYNC_KEY, {failure});
}

/** Runs after any sync in progress. It never rejects: what fails stays queued. */
export function syncNow() {
  if (!isWaiting) {
    isWaiting = true;
    last = last.then(run);
  }
  return last;
}
