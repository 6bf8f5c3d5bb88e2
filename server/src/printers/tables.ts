import type {Generated} from 'kysely';

declare module '../platform/database/db' {
  interface Tables {
    /** The keys are `normalizeCode` of the brand and the model. */
    printers: {
      id: Generated<string>;
      brand: string;
      model: string;
      brandKey: string;
      modelKey: string;
    };
    printerSupplies: {printerId: string; sku: string};
    savedPrinters: {
      id: Generated<string>;
      companyId: string;
      userId: string;
      printerId: string;
      nickname: string;
      location: string;
      shared: boolean;
    };
    /** A supply put in a cart for one saved printer, and the order that then held it. */
    printerPicks: {savedPrinterId: string; userId: string; sku: string; orderId: string | null};
  }
}
