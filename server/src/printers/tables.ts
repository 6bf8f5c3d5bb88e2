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
  }
}
