import type {Db} from '../platform/database/db';

/**
 * Keeps what `build` makes until printers or products change. Each use asks the database, so every
 * process is right straight after an import.
 */
export function cachedIndex<Index>(build: (db: Db) => Promise<Index>) {
  let cached: {edition: string; index: Promise<Index>} | undefined;
  return async (db: Db) => {
    const {id} = await db.selectFrom('finderEdition').select('id').executeTakeFirstOrThrow();
    if (cached?.edition !== id) {
      const index = build(db);
      cached = {edition: id, index};
      index.catch(() => (cached = undefined));
    }
    return cached.index;
  };
}
