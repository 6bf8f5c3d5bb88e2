import {type Edit, listIdsIn, type syncEdits} from '@supply/contract/edits';
import {MAX_EDITS_PER_SYNC} from '@supply/contract/limits';
import type {RouteInput, RouteReply} from '@supply/contract/route';
import type {PersistedStore} from '../features/create-store';
import {editsSynced} from '../features/queue';
import {isRefusal} from '../services/api-error';

interface Wiring extends PersistedStore {
  post: (body: RouteInput<typeof syncEdits>['body']) => Promise<RouteReply<typeof syncEdits>>;
  onRefused: (message: string) => void;
}

/**
 * Pushes the queued edits in order and takes the server's cart, with the lists that were edited or with
 * all of them. It throws if the server is out of reach.
 */
export async function drainQueue(
  {store, persistor, post, onRefused}: Wiring,
  withAllLists: boolean,
) {
  const {session} = store.getState();
  const isSameSession = () => store.getState().session === session;
  let allLists = withAllLists;
  let batchSize = MAX_EDITS_PER_SYNC;
  const send = (edits: Edit[]) => post({sentAt: Date.now(), edits, allLists});
  do {
    const edits = store
      .getState()
      .queue.slice(0, batchSize)
      .map(({id, at, change}) => ({id, at, change}));
    await persistor.flush();
    if (!isSameSession()) {
      return;
    }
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
      allLists = true;
      reply = {...(await send([])), refused: edits.map(({id}) => ({id, message: error.message}))};
    }
    if (!isSameSession()) {
      return;
    }
    const ids = edits.map(edit => edit.id);
    store.dispatch(editsSynced({ids, reply, listIds: allLists ? undefined : listIdsIn(edits)}));
    allLists = false;
    new Set(reply.refused.map(({message}) => message)).forEach(message => onRefused(message));
  } while (store.getState().queue.length > 0);
}
