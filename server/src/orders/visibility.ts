import {sql} from 'kysely';
import type {Caller} from '../platform/caller';

/** The orders that the caller may see. `table` needs `user_id` and `company_id` columns. */
export function visibleTo(caller: Caller, table = 'orders') {
  const inCompany = sql`${sql.ref(`${table}.companyId`)} = ${caller.companyId}`;
  const buyer = sql.ref(`${table}.userId`);
  switch (caller.role) {
    case 'admin':
      return sql<boolean>`${inCompany}`;
    case 'approver':
      return sql<boolean>`${inCompany} and ${buyer} in (select id from users where id = ${caller.id} or approver_id = ${caller.id})`;
    case 'buyer':
      return sql<boolean>`${inCompany} and ${buyer} = ${caller.id}`;
  }
}
