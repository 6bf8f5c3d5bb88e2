import type {Generated} from 'kysely';
import type {SupplyType} from '@supply/contract/products';

declare module '../platform/database/db' {
  interface Tables {
    products: {
      sku: string;
      name: string;
      brand: string;
      /** A path such as `Paper > Labels`. */
      category: string;
      priceCents: number;
      uom: string;
      description: string | null;
      /** As printed on the box; `productBarcodes` holds their 14-digit forms. */
      barcodes: string[];
      partNumber: string | null;
      imageUrls: string[];
      discontinued: boolean;
      replacedBy: string | null;
      supplyType: SupplyType | null;
      color: string | null;
      pageYield: number | null;
      packCount: number | null;
      original: boolean | null;
    };
    productBarcodes: {gtin: string; sku: string};
    contractPrices: {companyId: string; sku: string; priceCents: number};
    /** What each company has bought. Triggers write it. */
    purchases: {companyId: string; sku: string; position: Generated<number>};
    taxRates: {region: string; ratePpm: number};
  }
}
