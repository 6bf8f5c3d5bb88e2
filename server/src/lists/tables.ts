import type {Generated} from 'kysely';
import type {ListScope} from '@supply/contract/lists';
import type {Stamp} from '../sync/stamp';

declare module '../platform/database/db' {
  interface Tables {
    /** The stamp is that of the name. */
    lists: Stamp & {
      id: string;
      companyId: string;
      ownerId: string;
      scope: ListScope;
      name: string;
      updatedAt: Date;
    };
    listItems: Stamp & {
      listId: string;
      sku: string;
      /** A removed item stays at 0, so that an older edit cannot bring it back. */
      qty: number;
      note: string | null;
      position: Generated<number>;
    };
  }
}
