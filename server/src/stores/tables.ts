import type {Generated} from 'kysely';
import type {StoreSchedule} from '@supply/contract/store-hours';
import type {Json} from '../platform/database/db';

declare module '../platform/database/db' {
  interface Tables {
    stores: {
      id: string;
      name: string;
      address: string;
      city: string;
      region: string;
      postal: string;
      lat: number;
      lng: number;
      timeZone: string;
      week: Json<StoreSchedule['week']>;
      phone: string | null;
      closedDates: string[];
      retired: Generated<boolean>;
    };
  }
}
