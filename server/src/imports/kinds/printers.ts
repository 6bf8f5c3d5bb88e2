import {sql} from 'kysely';
import {normalizeCode} from '@supply/contract/codes';
import {code} from '../cells/codes';
import {words} from '../cells/words';
import type {Check, Kind} from '../kind';
import {knownSku, sku} from './shared';

const hasName = (column: string): Check => ({
  column,
  isBad: () => sql`${sql.id('s', `${column}_key`)} = ''`,
  message: `has no letters or digits. Write the printer's ${column}.`,
});

/** Printers themselves are never deleted, because people have saved them. */
export const printers: Kind = {
  columns: {brand: words(100), model: code(200), sku},
  key: ['brand', 'model', 'sku'],
  identity: ['brand_key', 'model_key', 'sku'],
  derivedColumns: {brand_key: 'text', model_key: 'text', printer_id: 'uuid'},
  derive: row => ({
    brand_key: normalizeCode(String(row.brand)),
    model_key: normalizeCode(String(row.model)),
  }),
  prepare: ({db}) =>
    sql`
      with named as materialized (
        select brand_key, model_key, coalesce(printers.id, gen_random_uuid()) as id
        from (select distinct brand_key, model_key from staged) s
        left join printers using (brand_key, model_key))
      update staged s set printer_id = named.id from named
      where named.brand_key = s.brand_key and named.model_key = s.model_key;
      analyze staged`.execute(db),
  checks: [hasName('brand'), hasName('model'), knownSku],
  before: ({db}) =>
    sql`
      insert into printers (id, brand, model, brand_key, model_key)
      select distinct on (printer_id) printer_id, brand, model, brand_key, model_key
      from staged where not remove order by printer_id, "row"
      on conflict do nothing`.execute(db),
  targets: [
    {table: 'printer_supplies', key: {printer_id: sql`s.printer_id`, sku: sql`s.sku`}, values: {}},
  ],
  replaces: sql`exists (select from staged s where s.printer_id = t.printer_id and not s.remove)
    and not exists (select from staged s where s.printer_id = t.printer_id and s.sku = t.sku)`,
  removal: 'delete',
};
