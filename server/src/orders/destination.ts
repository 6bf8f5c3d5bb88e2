import {sql} from 'kysely';
import type {QuoteRequest} from '@supply/contract/checkout';
import {readyBy} from '@supply/contract/pickup-promise';
import type {Place} from '@supply/contract/profile';
import {defaultShipToId} from '../accounts/profile';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {compiled} from '../platform/database/compiled';
import {invalid} from '../platform/errors';

export interface Destination {
  shipToId: string | null;
  storeId: string | null;
  place: Place;
  taxRatePpm: number;
  readyBy: Date | null;
}

const taxRateIn = (table: string) =>
  sql<number>`coalesce((
    select rate_ppm from tax_rates where tax_rates.region in (upper(${sql.ref(`${table}.region`)}), '*')
    order by tax_rates.region = '*' limit 1), 0)`.as('taxRatePpm');

const addressOf = compiled(
  (db, args: {userId: string; companyId: string; shipToId: string | null}) =>
    db
      .selectFrom('addresses')
      .where(
        'id',
        '=',
        sql<string>`coalesce(${args.shipToId}, (select ${defaultShipToId} from users where id = ${args.userId}))`,
      )
      .where('companyId', '=', args.companyId)
      .where('retired', '=', false)
      .select(['id', 'label', 'line1', 'city', 'region', 'postal', taxRateIn('addresses')]),
);

async function shipTo(
  {db}: Context,
  caller: Caller,
  chosenId?: string | null,
): Promise<Destination> {
  const [address] = await addressOf(db, {
    userId: caller.id,
    companyId: caller.companyId,
    shipToId: chosenId ?? null,
  });
  if (!address) {
    throw invalid('shipToId', "Choose one of your company's addresses.");
  }
  const {id: shipToId, taxRatePpm, ...place} = address;
  return {shipToId, storeId: null, place, taxRatePpm, readyBy: null};
}

async function pickUpAt({db, now}: Context, storeId?: string | null): Promise<Destination> {
  const store = await db
    .selectFrom('stores')
    .where('id', '=', storeId ?? '')
    .where('retired', '=', false)
    .selectAll()
    .select(taxRateIn('stores'))
    .executeTakeFirst();
  if (!store) {
    throw invalid('storeId', 'Choose a store.');
  }
  const promise = readyBy(store, now());
  if (!promise) {
    throw invalid('storeId', `${store.name} is closed. Choose another store.`);
  }
  const {id, name, address, city, region, postal, taxRatePpm} = store;
  const place = {label: name, line1: address, city, region, postal};
  return {shipToId: null, storeId: id, place, taxRatePpm, readyBy: promise};
}

export const findDestination = (ctx: Context, caller: Caller, request: QuoteRequest) =>
  request.fulfillment === 'ship'
    ? shipTo(ctx, caller, request.shipToId)
    : pickUpAt(ctx, request.storeId);
