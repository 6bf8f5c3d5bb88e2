import {z} from 'zod';
import {idParams, pageOf, pageQuery, requiredText, sku, text} from './fields';
import {MAX_QUERY_LENGTH} from './limits';
import {product} from './products';
import {route} from './route';
import {supplyGroup} from './supplies';

const printerName = z.object({id: z.string(), brand: z.string(), model: z.string()});

export const printer = printerName.extend({compatibleSkus: z.array(z.string())});
export type Printer = z.infer<typeof printer>;

export const nameOfPrinter = ({brand, model}: {brand: string; model: string}) =>
  `${brand} ${model}`;

export const printerDetail = printer.extend({groups: z.array(supplyGroup)});
export type PrinterDetail = z.infer<typeof printerDetail>;

/**
 * `exact`: the typed number and suffix are the model's. `longer`: the model adds to the suffix.
 * `partial`: the number is unfinished, or none was typed. `near`: the model lacks something that was
 * typed, so the user must confirm it.
 */
export const modelMatch = z.enum(['exact', 'longer', 'near', 'partial']);
export type ModelMatch = z.infer<typeof modelMatch>;

export const foundPrinter = printer.extend({match: modelMatch});
export type FoundPrinter = z.infer<typeof foundPrinter>;

const printerFilters = z.object({
  q: text(MAX_QUERY_LENGTH).optional(),
  brand: text(100).optional(),
  /** Only the printers that this supply fits. */
  sku: sku.optional(),
});
export type PrinterFilters = z.output<typeof printerFilters>;

export const listPrinters = route({
  method: 'GET',
  path: '/printers',
  summary: 'Search printer models, best match first',
  access: 'user',
  query: printerFilters.extend(pageQuery.shape),
  reply: pageOf(foundPrinter).extend({total: z.int()}),
});

export const getPrinter = route({
  method: 'GET',
  path: '/printers/:id',
  summary: 'A printer and its supplies at account prices, by color and yield',
  access: 'user',
  params: idParams,
  reply: printerDetail,
});

export const listPrinterBrands = route({
  method: 'GET',
  path: '/printer-brands',
  summary: 'Printer brands, those with the most models first',
  access: 'user',
  reply: pageOf(z.object({name: z.string(), modelCount: z.int()})),
});

export const foundCartridge = z.object({
  product,
  /** Null where the catalog does not say and no printer is listed. */
  isOriginal: z.boolean().nullable(),
  /** The first few of `printerCount`. */
  printers: z.array(printerName),
  printerCount: z.int(),
});
export type FoundCartridge = z.infer<typeof foundCartridge>;

export const listCartridges = route({
  method: 'GET',
  path: '/cartridges',
  summary: 'Supplies by the number on the cartridge, with the printers that they fit',
  access: 'user',
  query: pageQuery.extend({q: requiredText(MAX_QUERY_LENGTH)}),
  reply: pageOf(foundCartridge),
});
