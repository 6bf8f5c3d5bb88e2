import {id} from './fields';

const LABEL_PATH = '/app/home/saved-printer?id=';

/** A label holds the printer's address in the browser app, so any camera app can open it. */
export const labelUrlOf = (publicUrl: string, savedPrinterId: string) =>
  publicUrl + LABEL_PATH + savedPrinterId;

/** The saved printer that a scanned QR label names, or null for any other code. */
export const savedPrinterIdIn = (scanned: string) =>
  id.safeParse(scanned.trim().toLowerCase().split(LABEL_PATH)[1]).data ?? null;
