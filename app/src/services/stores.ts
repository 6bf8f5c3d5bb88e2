import type {Product} from '@supply/contract/products';

/** Whether the product can be added to the cart. */
export const useCanBuy = (product: Product) => product.inStock;

/** "My store", once one is chosen and known. */
export const useMyStore = (): {id: string; name: string} | undefined => undefined;
