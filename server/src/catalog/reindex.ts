import type {RawBuilder} from 'kysely';
import type {Context} from '../platform/context';

/** Runs in a products import's transaction. `skus` is a query for the SKUs that were added or changed. */
export async function reindexProducts(_tx: Context, _skus: RawBuilder<unknown>) {}
