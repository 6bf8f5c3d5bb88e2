import {useMutation} from '@tanstack/react-query';
import type {Product} from '@supply/contract/products';
import {scanCode} from '@supply/contract/scan';
import {call} from './api';
import {isRefusal} from './api-error';

/** Null when the code names no product. A QR code can hold anything, so a refused one is just unknown. */
async function productOf(code: string): Promise<Product | null> {
  try {
    return await call(scanCode, {query: {code}});
  } catch (error) {
    if (isRefusal(error)) {
      return null;
    }
    throw error;
  }
}

export const useCodeLookup = () => useMutation({mutationFn: productOf});
