import {sql} from 'kysely';
import {text} from '@supply/contract/fields';
import {role} from '@supply/contract/roles';
import {reassignWaitingOrders} from '../../orders/approvers';
import {
  date,
  emailAddress,
  listOf,
  money,
  oneOf,
  optional,
  textOf,
  timeZone,
  words,
  yesNo,
} from '../columns';
import type {Kind} from '../kind';
import {knownCompany} from './references';

const accountNumber = words(64);
const companyId = sql`s.account_number`;

export const companies: Kind = {
  columns: {
    account_number: accountNumber,
    name: words(),
    requires_po: yesNo,
    cost_centers: optional(listOf(text(100)), []),
    terms: optional(words()),
    credit_limit: optional(money),
    card_on_file: optional(
      textOf(
        text(40).regex(
          /^\D+\d{4}$/,
          'Write the brand and the last four digits only, such as Visa 4242.',
        ),
      ),
    ),
    tax_exempt: optional(yesNo, false),
    time_zone: optional(timeZone, 'America/New_York'),
    rep_name: optional(words()),
    rep_email: optional(emailAddress),
    rep_phone: optional(words(40)),
  },
  key: ['account_number'],
  targets: [
    {
      table: 'companies',
      key: {id: companyId},
      values: {
        name: 'name',
        requires_po: 'requires_po',
        cost_centers: 'cost_centers',
        terms: 'terms',
        credit_limit_cents: 'credit_limit',
        card_on_file: 'card_on_file',
        tax_exempt: 'tax_exempt',
        time_zone: 'time_zone',
        rep_name: 'rep_name',
        rep_email: 'rep_email',
        rep_phone: 'rep_phone',
      },
    },
  ],
};

export const addresses: Kind = {
  columns: {
    account_number: accountNumber,
    label: words(),
    line1: words(),
    city: words(),
    region: words(60),
    postal: words(20),
  },
  key: ['account_number', 'label'],
  checks: [knownCompany],
  targets: [
    {
      table: 'addresses',
      key: {company_id: companyId, label: sql`s.label`},
      values: {line1: 'line1', city: 'city', region: 'region', postal: 'postal'},
    },
  ],
};

const shipToId = sql`(select id from addresses where company_id = s.account_number and label = s.default_ship_to)`;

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
  checks: [
    knownCompany,
    {
      column: 'default_ship_to',
      isBad: () => sql`${shipToId} is null`,
      message: 'This company has no address with this label.',
    },
    {
      column: 'approver_email',
      isBad: () => sql`s.approver_email = s.email`,
      message: 'Nobody can be their own approver.',
    },
    {
      column: 'approver_email',
      isBad: ({
        from,
      }) => sql`s.approver_email is not null and (s.approver_email, s.account_number) not in (
        select email, account_number from ${from} union all select email, company_id from users)`,
      message: 'Nobody in this company has this e-mail address.',
    },
  ],
  targets: [
    {
      table: 'users',
      key: {email: sql`s.email`},
      values: {
        name: 'name',
        company_id: 'account_number',
        role: 'role',
        spend_limit_cents: 'spend_limit',
        default_ship_to_id: ['default_ship_to', shipToId],
        active: 'active',
      },
    },
    // A second pass, because an approver may be on a later row.
    {
      table: 'users',
      key: {email: sql`s.email`},
      values: {
        approver_id: [
          'approver_email',
          sql`(select id from users approver where approver.email = s.approver_email)`,
        ],
      },
    },
  ],
  after: reassignWaitingOrders,
};

export const invoices: Kind = {
  columns: {
    account_number: accountNumber,
    invoice_number: words(64),
    issued: date,
    due: date,
    amount: money,
    paid: money,
    order_number: optional(words(40)),
  },
  key: ['account_number', 'invoice_number'],
  checks: [knownCompany],
  targets: [
    {
      table: 'invoices',
      key: {company_id: companyId, number: sql`s.invoice_number`},
      values: {
        issued: 'issued',
        due: 'due',
        amount_cents: 'amount',
        paid_cents: 'paid',
        order_number: 'order_number',
      },
    },
  ],
};
