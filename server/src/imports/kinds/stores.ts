import {sql} from 'kysely';
import {code, postalCode} from '../cells/codes';
import {listOf, optional} from '../cells/column';
import {count, degrees} from '../cells/numbers';
import {date, hours, timeZone} from '../cells/times';
import {region, words} from '../cells/words';
import type {Kind, Staged} from '../kind';
import {copies, knownSku, knownStore, knownTimeZone, RETIRES, sku} from './shared';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** The week is stored as one value, so the days that the file leaves out are filled in. */
async function keepOtherDays({db, has}: Staged) {
  const kept = DAYS.flatMap((day, index) =>
    has(day) ? [] : sql`${sql.id(day)} = t.week -> ${sql.lit(index)}`,
  );
  if (kept.length > 0) {
    await sql`update staged s set ${sql.join(kept)} from stores t where t.id = s.store_id`.execute(
      db,
    );
  }
}

export const stores: Kind = {
  columns: {
    store_id: code(),
    name: words(),
    address: words(),
    city: words(),
    region,
    postal: postalCode,
    lat: degrees(90),
    lng: degrees(180),
    time_zone: timeZone,
    ...Object.fromEntries(DAYS.map(day => [day, hours])),
    phone: optional(code(40)),
    closed_dates: listOf(date),
  },
  key: ['store_id'],
  coinsKeys: true,
  prepare: keepOtherDays,
  checks: [knownTimeZone],
  targets: [
    {
      table: 'stores',
      key: {id: sql`s.store_id`},
      values: {
        ...copies('name', 'address', 'city', 'region', 'postal', 'lat', 'lng', 'time_zone'),
        ...copies('phone', 'closed_dates'),
        week: {
          sql: sql`jsonb_build_array(${sql.join(DAYS.map(day => sql.id('s', day)))})`,
          from: DAYS,
        },
      },
    },
  ],
  ...RETIRES,
};

export const storeStock: Kind = {
  columns: {store_id: code(), sku, qty: count},
  key: ['store_id', 'sku'],
  checks: [knownStore, knownSku],
  targets: [
    {
      table: 'stock',
      key: {location_id: sql`s.store_id`, sku: sql`s.sku`},
      values: {on_hand: 'qty'},
      isLockedByOrders: true,
    },
  ],
  // The row stays, because it counts what open orders hold.
  removal: {on_hand: 0},
};
