export type PrinterParams = {
  Finder: {q?: string} | undefined;
  /** The models of one brand, or those that one supply fits. */
  Models: {brand?: string; sku?: string};
  /** `typed` is what the user asked for, when this model is only near it. */
  Printer: {id: string; typed?: string};
  Printers: undefined;
  SavedPrinter: {id: string};
  PrinterLabel: {id: string};
};
