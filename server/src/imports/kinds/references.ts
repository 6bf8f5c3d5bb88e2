import {sql} from 'kysely';

export const knownSku = {
  column: 'sku',
  isBad: () => sql`not exists (select from products where products.sku = s.sku)`,
  message: 'No product has this SKU. Load the products first.',
};

export const knownCompany = {
  column: 'account_number',
  isBad: () => sql`not exists (select from companies where id = s.account_number)`,
  message: 'No company has this account number. Load the companies first.',
};
