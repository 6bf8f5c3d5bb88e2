/** Given a product, the picker checks that instead of the cart. */
export type StoreParams = {StorePicker: {sku: string; name: string} | undefined};
