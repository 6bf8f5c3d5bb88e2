import type {Compilable, CompiledQuery, RawBuilder} from 'kysely';
import type {Db} from './db';

class Slot {
  constructor(readonly name: string) {}
}

const SLOTS = new Proxy({}, {get: (_target, name) => new Slot(String(name))});

/**
 * A statement whose SQL is built once, for the hottest paths. `build` is given stand-ins for its
 * arguments, so it may only place them in the query: it cannot branch on them or look inside.
 */
export function compiled<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row> | RawBuilder<Row>,
) {
  let query: CompiledQuery<Row> | undefined;
  return async (db: Db, args: Args) => {
    query ??= build(db, SLOTS as Args).compile(db);
    const parameters = query.parameters.map(each =>
      each instanceof Slot ? args[each.name as keyof Args] : each,
    );
    return (await db.executeQuery<Row>({...query, parameters})).rows;
  };
}
