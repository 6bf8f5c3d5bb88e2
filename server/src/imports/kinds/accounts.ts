import {sql} from 'kysely';
import {cardLabel, code, postalCode} from '../cells/codes';
import {listOf, optional} from '../cells/column';
import {money} from '../cells/numbers';
import {date, timeZone} from '../cells/times';
import {emailAddress, region, words, yesNo} from '../cells/words';
import type {Kind} from '../kind';
import {accountNumber, copies, knownCompany, knownTimeZone, RETIRES} from './shared';

const companyId = sql`s.account_number`;

export const companies: Kind = {
  columns: {
    account_number: accountNumber,
    name: words(),
    requires_po: yesNo,
    cost_centers: listOf(code(100)),
    terms: optional(words()),
    credit_limit: optional(money),
    card_on_file: optional(cardLabel),
    tax_exempt: optional(yesNo, false),
    time_zone: optional(timeZone, 'America/New_York'),
    rep_name: optional(words()),
    rep_email: optional(emailAddress),
    rep_phone: optional(code(40)),
  },
  key: ['account_number'],
  coinsKeys: true,
  checks: [knownTimeZone],
  targets: [
    {
      table: 'companies',
      key: {id: companyId},
      values: {
        ...copies('name', 'requires_po', 'cost_centers', 'terms', 'card_on_file', 'tax_exempt'),
        ...copies('time_zone', 'rep_name', 'rep_email', 'rep_phone'),
        credit_limit_cents: 'credit_limit',
      },
    },
  ],
  ...RETIRES,
};

export const addresses: Kind = {
  columns: {
    account_number: accountNumber,
    label: words(),
    line1: words(),
    city: words(),
    region,
    postal: postalCode,
  },
  key: ['account_number', 'label'],
  coinsKeys: true,
  checks: [knownCompany],
  targets: [
    {
      table: 'addresses',
      key: {company_id: companyId, label: sql`s.label`},
      values: copies('line1', 'city', 'region', 'postal'),
    },
  ],
  ...RETIRES,
};

export const invoices: Kind = {
  columns: {
    account_number: accountNumber,
    invoice_number: code(),
    issued: date,
    due: date,
    amount: money,
    paid: money,
    order_number: optional(code(40)),
  },
  key: ['account_number', 'invoice_number'],
  coinsKeys: true,
  checks: [knownCompany],
  targets: [
    {
      table: 'invoices',
      key: {company_id: companyId, number: sql`s.invoice_number`},
      values: {
        ...copies('issued', 'due', 'order_number'),
        amount_cents: 'amount',
        paid_cents: 'paid',
      },
    },
  ],
  removal: 'delete',
};
