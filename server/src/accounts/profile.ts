import {sql} from 'kysely';
import {jsonArrayFrom, jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Defaults, Profile} from '@supply/contract/profile';
import type {Caller} from '../platform/caller';
import type {Db} from '../platform/database/db';
import {found, invalid} from '../platform/errors';

/** For a row of `users`: their own choice, unless the back office has since retired that address. */
export const defaultShipToId = sql<string>`coalesce((
  select id from addresses chosen
  where chosen.id = users.chosen_ship_to_id and chosen.company_id = users.company_id and not chosen.retired
), users.default_ship_to_id)`;

export async function loadProfile(db: Db, caller: Caller): Promise<Profile> {
  const {addresses, approver, shipToId, chosenCostCenter, ...company} = await db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .where('users.id', '=', caller.id)
    .select([defaultShipToId.as('shipToId'), 'chosenCostCenter'])
    .select(['companies.id', 'companies.name', 'terms', 'repName', 'repEmail', 'repPhone'])
    .select(eb => [
      jsonObjectFrom(
        eb
          .selectFrom('users as approvers')
          .select(['id', 'name', 'email'])
          .select(sql<boolean>`active and role <> 'buyer'`.as('available'))
          .whereRef('approvers.id', '=', 'users.approverId'),
      ).as('approver'),
      jsonArrayFrom(
        eb
          .selectFrom('addresses')
          .select(['id', 'label', 'line1', 'city', 'region', 'postal'])
          .whereRef('addresses.companyId', '=', 'companies.id')
          .where('addresses.retired', '=', false)
          .orderBy('label'),
      ).as('addresses'),
    ])
    .executeTakeFirstOrThrow();
  return {
    user: {
      ...caller,
      defaultShipToId: shipToId,
      defaultCostCenter: caller.company.costCenters.find(name => name === chosenCostCenter) ?? null,
    },
    company: {...company, ...caller.company, accountNumber: company.id},
    addresses: addresses.map(address => ({...address, companyId: company.id})),
    approver,
  };
}

export async function saveDefaults(db: Db, caller: Caller, {shipToId, costCenter}: Defaults) {
  if (shipToId) {
    const address = db
      .selectFrom('addresses')
      .select('id')
      .where(eb => eb.and({id: shipToId, companyId: caller.companyId, retired: false}));
    found(await address.executeTakeFirst(), 'Address');
  }
  if (costCenter && !caller.company.costCenters.includes(costCenter)) {
    throw invalid('costCenter', "Choose one of your company's cost centers.");
  }
  if (shipToId !== undefined || costCenter !== undefined) {
    await db
      .updateTable('users')
      .set({chosenShipToId: shipToId, chosenCostCenter: costCenter})
      .where('id', '=', caller.id)
      .execute();
  }
}
