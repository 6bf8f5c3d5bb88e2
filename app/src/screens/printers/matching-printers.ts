import {normalizeCode} from '@supply/contract/codes';
import {nameOfPrinter} from '@supply/contract/printers';
import type {KnownPrinter} from '../../services/printers';

/** By nickname, location or model. It runs on the phone, so it works offline. */
export function matchingPrinters(printers: KnownPrinter[], typed: string) {
  const words = typed.split(/\s+/).map(normalizeCode);
  return printers.filter(({nickname, location, model}) => {
    const names = [nickname, location, nameOfPrinter(model)].map(normalizeCode);
    return words.every(word => names.some(name => name.includes(word)));
  });
}
