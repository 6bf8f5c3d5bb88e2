import {sql} from 'kysely';
import {role} from '@supply/contract/roles';
import {reassignWaitingOrders} from '../../orders/approvers';
import {optional} from '../cells/column';
import {money} from '../cells/numbers';
import {emailAddress, oneOf, words, yesNo} from '../cells/words';
import type {Check, Kind, Sql, Staged} from '../kind';
import {accountNumber, copies, knownCompany} from './shared';

/** Everyone as they will be once the file is in. */
const PEOPLE = sql`(
  select id, email, account_number as company_id, role, approver_id from staged where not remove
  union all
  select id, email, company_id, role, approver_id from users
  where not exists (select from staged where staged.email = users.email and not remove))`;

/** Fills in what the checks need. Ids are given here, since an approver may be on a later row. */
async function prepare({db, has}: Staged) {
  await sql`
    update staged s set
      id = t.id,
      account_number = coalesce(s.account_number, t.company_id),
      role = coalesce(s.role, t.role),
      approver_id = ${has('approver_email') ? sql`null` : sql`t.approver_id`},
      ship_to_id = ${has('default_ship_to') ? sql`null` : sql`t.default_ship_to_id`}
    from users t where t.email = s.email`.execute(db);
  await sql`update staged set id = gen_random_uuid() where id is null`.execute(db);
  await sql`
    update staged s set ship_to_id = a.id from addresses a
    where a.company_id = s.account_number and lower(a.label) = lower(s.default_ship_to)`.execute(
    db,
  );
  await sql`
    update staged s set approver_id = p.id from ${PEOPLE} p where p.email = s.approver_email`.execute(
    db,
  );
  await sql`analyze staged`.execute(db);
}

const approverIs = (condition: Sql) =>
  sql`exists (select from ${PEOPLE} p where p.id = s.approver_id and ${condition})`;

const storedUser = (condition: Sql) =>
  sql`exists (select from users t where t.id = s.id and ${condition})`;

const isMoving = storedUser(sql`t.company_id <> s.account_number`);

const checks: Check[] = [
  knownCompany,
  {
    column: 'account_number',
    isBad: () => sql`${isMoving} and exists (select from orders where user_id = s.id)`,
    message:
      'is not the company that this person has ordered for. Remove them there, and add them here under another e-mail address.',
  },
  {
    column: 'default_ship_to',
    isBad: () => sql`s.ship_to_id is null`,
    message: "is not the label of one of this company's addresses. Load the addresses first.",
  },
  {
    column: 'default_ship_to',
    isBad: () => sql`exists (select from addresses where id = s.ship_to_id and retired)
      and not ${storedUser(sql`t.default_ship_to_id = s.ship_to_id`)}`,
    message: 'is an address that was removed. Choose another.',
  },
  {
    column: 'approver_email',
    isBad: () => sql`s.approver_email = s.email`,
    message: 'cannot approve their own orders. Name someone else, or leave it blank.',
  },
  {
    column: 'approver_email',
    isBad: () => sql`s.approver_email is not null and s.approver_id is null`,
    message: 'is nobody in this file or among the users. Correct it, or add that person.',
  },
  {
    column: 'approver_email',
    isBad: () => approverIs(sql`p.company_id <> s.account_number`),
    message: 'works for another company. Name an approver or admin of this one.',
  },
  {
    column: 'approver_email',
    isBad: () => approverIs(sql`p.role = 'buyer'`),
    message: 'is a buyer and cannot approve. Name an approver or admin, or change their role.',
  },
  {
    column: 'account_number',
    isBad: () => sql`${isMoving} and (
      ${approverIs(sql`p.company_id <> s.account_number`)}
      or exists (select from ${PEOPLE} p where p.approver_id = s.id and p.company_id <> s.account_number)
      or exists (select from addresses where id = s.ship_to_id and company_id <> s.account_number))`,
    message:
      'moves this person away from their address, their approver or those they approve for. Set default_ship_to and approver_email for each of them in this file.',
  },
];

export const users: Kind = {
  columns: {
    email: emailAddress,
    name: words(),
    account_number: accountNumber,
    role: oneOf(role.options),
    spend_limit: money,
    approver_email: optional(emailAddress),
    default_ship_to: words(),
    active: optional(yesNo, true),
  },
  key: ['email'],
  derivedColumns: {id: 'uuid', approver_id: 'uuid', ship_to_id: 'uuid'},
  prepare,
  checks,
  targets: [
    {
      table: 'users',
      key: {email: sql`s.email`},
      values: {
        ...copies('id', 'name', 'role', 'active'),
        company_id: 'account_number',
        spend_limit_cents: 'spend_limit',
        default_ship_to_id: {sql: sql`s.ship_to_id`, from: ['default_ship_to']},
        approver_id: {sql: sql`s.approver_id`, from: ['approver_email']},
      },
    },
  ],
  removal: {active: false},
  async after(tx, changed) {
    await sql`
      update users t set chosen_ship_to_id = null, chosen_cost_center = null from ${changed} s
      where t.id = s.id and 'account_number' = any(s.columns)`.execute(tx.db);
    await reassignWaitingOrders(tx);
  },
};
