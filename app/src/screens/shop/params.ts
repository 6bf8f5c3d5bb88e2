export type ShopParams = {
  /** A new `focus` value puts the cursor in the search bar. */
  Shop: {focus?: string; q?: string; category?: string} | undefined;
  Product: {sku: string};
};
