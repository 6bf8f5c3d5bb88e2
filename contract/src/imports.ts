import {z} from 'zod';
import {route} from './route';

/** In the order that they load. */
export const importKind = z.enum([
  'tax-rates',
  'products',
  'printers',
  'stores',
  'store-stock',
  'companies',
  'addresses',
  'users',
  'prices',
  'invoices',
]);
export type ImportKind = z.infer<typeof importKind>;

const importSummary = z.object({
  kind: importKind,
  rows: z.int(),
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
});
export type ImportSummary = z.infer<typeof importSummary>;

export const importProblem = z.object({row: z.int(), column: z.string(), message: z.string()});
export type ImportProblem = z.infer<typeof importProblem>;

export const importFile = route({
  method: 'POST',
  path: '/operator/import/:kind',
  summary: 'Load a CSV file, sent as `text/csv`, whole or not at all',
  access: 'operator',
  params: z.object({kind: importKind}),
  reply: importSummary,
});
