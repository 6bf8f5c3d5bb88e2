import {z} from 'zod';
import {requiredText} from './fields';
import {product} from './products';
import {route} from './route';

export const MAX_CODE_LENGTH = 1000;

export const scannedCode = requiredText(MAX_CODE_LENGTH, 'Enter a SKU or a barcode number.');

export const scanCode = route({
  method: 'GET',
  path: '/scan',
  summary: 'The product that a SKU, a barcode or a GS1 Digital Link names',
  access: 'user',
  query: z.object({code: scannedCode}),
  reply: product,
});
