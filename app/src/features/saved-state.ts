import type {QueuedEdit} from './queue';

/** What this needs of AsyncStorage. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

type Slices = Record<string, unknown> & {queue?: QueuedEdit[]};

const KEY_PREFIX = 'supply:';
const EDIT_PREFIX = `${KEY_PREFIX}edit:`;
const SESSION_KEY = `${KEY_PREFIX}session`;

const userOf = (session: unknown) => (session as {userId?: string | null} | null)?.userId ?? null;

const entriesOf = ({queue = [], ...slices}: Slices) =>
  new Map<string, unknown>([
    ...queue.map(edit => [EDIT_PREFIX + edit.id, edit] as const),
    ...Object.entries(slices).map(([name, slice]) => [KEY_PREFIX + name, slice] as const),
  ]);

function slicesOf(entries: Map<string, {value: unknown}>): Slices {
  const slices: Slices = {};
  const queue: QueuedEdit[] = [];
  for (const [key, {value}] of entries) {
    if (key.startsWith(EDIT_PREFIX)) {
      queue.push(value as QueuedEdit);
    } else {
      slices[key.slice(KEY_PREFIX.length)] = value;
    }
  }
  return {...slices, queue: queue.sort((a, b) => a.position - b.position || a.at - b.at)};
}

/**
 * Keeps each slice and each queued edit under a key of its own, and writes only what this copy of the
 * app changed. So a tap saves one small value, and browser tabs cannot overwrite each other's edits.
 */
export function savedState(storage: KeyValueStorage) {
  /** What this copy last read or wrote. */
  let known = new Map<string, {json: string; value: unknown}>();
  let last: Promise<unknown> = Promise.resolve();

  function inTurn<T>(work: () => Promise<T>) {
    const result = last.then(work, work);
    last = result;
    return result;
  }

  const storedKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));

  /** Nothing for a key that is absent or unreadable, which then costs no other key its value. */
  async function readKey(key: string) {
    try {
      const json = await storage.getItem(key);
      const before = known.get(key);
      if (json === null) {
        return undefined;
      }
      return json === before?.json ? before : {json, value: JSON.parse(json) as unknown};
    } catch {
      return undefined;
    }
  }

  async function read() {
    const entries = await Promise.all(
      (await storedKeys()).map(async key => [key, await readKey(key)] as const),
    );
    known = new Map(entries.flatMap(([key, entry]) => (entry ? [[key, entry]] : [])));
    return known.size > 0 ? slicesOf(known) : undefined;
  }

  async function write(entries: Map<string, unknown>) {
    const knownUser = userOf(known.get(SESSION_KEY)?.value);
    // Another tab has signed out or in, so what this one holds is no longer wanted.
    if (userOf((await readKey(SESSION_KEY))?.value) !== knownUser) {
      return;
    }
    // The last user's data goes first, so that a crash midway cannot leave it to the next.
    const outdated =
      userOf(entries.get(SESSION_KEY)) === knownUser
        ? [...known.keys()].filter(key => !entries.has(key))
        : (await storedKeys()).filter(key => key !== SESSION_KEY);
    await Promise.all(outdated.map(key => storage.removeItem(key).then(() => known.delete(key))));
    const changed = [...entries].filter(([key, value]) => known.get(key)?.value !== value);
    await Promise.all(
      changed.map(async ([key, value]) => {
        const json = JSON.stringify(value);
        await storage.setItem(key, json);
        known.set(key, {json, value});
      }),
    );
  }

  return {
    read: () => inTurn(read),
    write(slices: Slices) {
      const entries = entriesOf(slices);
      return inTurn(() => write(entries));
    },
  };
}
