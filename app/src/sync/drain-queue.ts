import type {syncEdits} from '@supply/contract/edits';
import {MAX_EDITS_PER_SYNC} from '@supply/contract/limits';
import type {RouteInput, RouteReply} from '@supply/contract/route';
import type {PersistedStore} from '../features/create-store';
import {editsSynced} from '../features/queue';
import {isRefusal} from '../services/api-error';

interface Wiring extends PersistedStore {
  post: (body: RouteInput<typeof syncEdits>['body']) => Promise<RouteReply<typeof syncEdits>>;
  onRefused: (message: string) => void;
}

/** Pushes the queued edits in order and takes the server's state. It throws if the server is out of reach. */
export async function drainQueue({store, persistor, post, onRefused}: Wiring) {
  const {session} = store.getState();
  const send = (edits: RouteInput<typeof syncEdits>['body']['edits']) =>
    post({sentAt: Date.now(), edits});
  let batchSize = MAX_EDITS_PER_SYNC;
  do {
    const edits = store
      .getState()
      .queue.slice(0, batchSize)
      .map(({id, at, change}) => ({id, at, change}));
    await persistor.flush();
    let reply;
    try {
      reply = await send(edits);
    } catch (error) {
      if (!isRefusal(error) || edits.length === 0) {
        throw error;
      }
      // A batch that the server cannot even read is sent singly, to drop only the edit at fault.
      if (edits.length > 1) {
        batchSize = 1;
        continue;
      }
      reply = {...(await send([])), refused: edits.map(({id}) => ({id, message: error.message}))};
    }
    if (store.getState().session !== session) {
      return;
    }
    store.dispatch(editsSynced({ids: edits.map(edit => edit.id), reply}));
    reply.refused.forEach(({message}) => onRefused(message));
  } while (store.getState().queue.length > 0);
}
