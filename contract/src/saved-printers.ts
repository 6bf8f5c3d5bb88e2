import {z} from 'zod';
import {done, id, idParams, pageOf, requiredText, sku, text, timestamp} from './fields';
import {printerDetail} from './printers';
import {route} from './route';

export const MAX_OWN_PRINTERS = 50;
export const MAX_SHARED_PRINTERS = 500;
export const MAX_PRINTER_TEXT_LENGTH = 60;

export const printerSettings = z.object({
  nickname: requiredText(MAX_PRINTER_TEXT_LENGTH, 'Give the printer a nickname.'),
  location: text(MAX_PRINTER_TEXT_LENGTH),
  /** With everyone in the company. Only approvers and admins share. */
  shared: z.boolean(),
});
export type PrinterSettings = z.infer<typeof printerSettings>;

export const savedPrinter = z.object({
  id: z.string(),
  userId: z.string(),
  printerId: z.string(),
  nickname: z.string(),
  /** Empty if none was given. */
  location: z.string(),
  shared: z.boolean(),
  canEdit: z.boolean(),
  /** What the QR label of a shared printer holds. */
  labelUrl: z.string().nullable(),
  lastOrder: z.object({at: timestamp, skus: z.array(z.string())}).nullable(),
});
export type SavedPrinter = z.infer<typeof savedPrinter>;

/** Queued beside a cart edit, so that the order counts for this printer and not for its twin. */
export const printerChanges = [
  z.object({kind: z.literal('printer.pick'), savedPrinterId: id, sku}),
] as const;

export const listSavedPrinters = route({
  method: 'GET',
  path: '/saved-printers',
  summary: "The caller's and the company's printers, and each of their models with its supplies",
  access: 'user',
  reply: pageOf(savedPrinter).extend({models: z.array(printerDetail)}),
});

export const newSavedPrinter = printerSettings
  .partial({location: true, shared: true})
  .extend({printerId: id, id: id.optional()});
export type NewSavedPrinter = z.infer<typeof newSavedPrinter>;

const saved = z.object({id: z.string()});

export const createSavedPrinter = route({
  method: 'POST',
  path: '/saved-printers',
  summary: 'Save a printer. With an `id` chosen by the caller it is safe to repeat',
  access: 'user',
  body: newSavedPrinter,
  reply: saved,
});

export const updateSavedPrinter = route({
  method: 'PATCH',
  path: '/saved-printers/:id',
  summary: 'Rename, move, share or stop sharing a saved printer',
  access: 'user',
  params: idParams,
  body: printerSettings.partial(),
  reply: saved,
});

export const deleteSavedPrinter = route({
  method: 'DELETE',
  path: '/saved-printers/:id',
  summary: 'Remove a saved printer',
  access: 'user',
  params: idParams,
  reply: done,
});
