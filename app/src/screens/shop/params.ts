export type ShopParams = {
  /** A new `focus` value puts the cursor in the search bar. */
  Shop: {focus?: string; q?: string} | undefined;
  Product: {sku: string};
};
