import type {Generated} from 'kysely';

declare module '../platform/database/db' {
  interface Tables {
    stock: {locationId: string; sku: string; onHand: number; held: Generated<number>};
  }
}
