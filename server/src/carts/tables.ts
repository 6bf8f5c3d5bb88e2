import type {Generated} from 'kysely';
import type {Fulfillment} from '@supply/contract/cart';

declare module '../platform/database/db' {
  interface Tables {
    carts: {
      userId: string;
      version: Generated<number>;
      fulfillment: Generated<Fulfillment>;
      storeId: string | null;
      writtenAt: Date | null;
      writtenBy: string | null;
    };
    cartLines: {
      userId: string;
      sku: string;
      /** A removed or ordered line stays at 0, so that an older edit cannot bring it back. */
      qty: number;
      position: Generated<number>;
      writtenAt: Date;
      writtenBy: string | null;
    };
  }
}
