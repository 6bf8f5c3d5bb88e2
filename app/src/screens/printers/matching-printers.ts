import {nameOfPrinter} from '@supply/contract/printers';
import type {KnownPrinter} from '../../services/printers';
import {matching} from '../../utils/choice-search';

/** It runs on the phone, so it works offline. */
export const matchingPrinters = (printers: KnownPrinter[], typed: string) =>
  matching(printers, typed, ({nickname, location, model}) => [
    nickname,
    location,
    nameOfPrinter(model),
  ]);
