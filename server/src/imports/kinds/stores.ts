import {sql} from 'kysely';
import {z} from 'zod';
import {day} from '@supply/contract/fields';
import {MAX_SKU_LENGTH} from '@supply/contract/limits';
import {type Column, count, degrees, listOf, optional, timeZone, words} from '../columns';
import type {Kind} from '../kind';
import {knownSku} from './references';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const minutesIn = (time = '') => Number(time.slice(0, -3)) * 60 + Number(time.slice(-2));

const hours: Column = {
  sqlType: 'jsonb',
  cell: z
    .string()
    .regex(/^(closed|\d\d?:[0-5]\d-\d\d?:[0-5]\d)$/, 'Write hours as 10:00-21:00, or closed.')
    .transform(cell =>
      cell === 'closed'
        ? null
        : {opens: minutesIn(cell.split('-')[0]), closes: minutesIn(cell.split('-')[1])},
    ),
};

export const stores: Kind = {
  columns: {
    store_id: words(64),
    name: words(),
    address: words(),
    city: words(),
    region: words(60),
    postal: words(20),
    lat: degrees(90),
    lng: degrees(180),
    time_zone: timeZone,
    ...Object.fromEntries(DAYS.map(name => [name, hours])),
    phone: optional(words(40)),
    closed_dates: optional(listOf(day), []),
  },
  key: ['store_id'],
  targets: [
    {
      table: 'stores',
      key: {id: sql`s.store_id`},
      values: {
        name: 'name',
        address: 'address',
        city: 'city',
        region: 'region',
        postal: 'postal',
        lat: 'lat',
        lng: 'lng',
        time_zone: 'time_zone',
        week: ['mon', sql`jsonb_build_array(${sql.join(DAYS.map(name => sql.id('s', name)))})`],
        phone: 'phone',
        closed_dates: 'closed_dates',
      },
    },
  ],
};

export const storeStock: Kind = {
  columns: {store_id: words(64), sku: words(MAX_SKU_LENGTH), qty: count},
  key: ['store_id', 'sku'],
  checks: [
    knownSku,
    {
      column: 'store_id',
      isBad: () => sql`not exists (select from stores where id = s.store_id)`,
      message: 'No store has this id. Load the stores first.',
    },
  ],
  targets: [
    {
      table: 'stock',
      key: {location_id: sql`s.store_id`, sku: sql`s.sku`},
      values: {on_hand: 'qty'},
    },
  ],
};
