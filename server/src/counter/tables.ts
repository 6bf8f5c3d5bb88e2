import type {Generated} from 'kysely';

declare module '../platform/database/db' {
  interface Tables {
    storeKeys: {
      id: Generated<string>;
      storeId: string;
      label: string;
      hash: string;
      createdAt: Date;
    };
  }
}
