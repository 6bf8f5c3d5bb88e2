import type {RouteReply} from '@supply/contract/route';
import {getStoreStock, MAX_SKUS_PER_STOCK_CHECK} from '@supply/contract/stores';
import {call} from './api';

const GATHER_MS = 20;

interface Batch {
  storeId: string;
  skus: string[];
  reply: Promise<RouteReply<typeof getStoreStock>>;
}

let gathering: Batch | undefined;

function startBatch(storeId: string) {
  const batch: Batch = {
    storeId,
    skus: [],
    reply: new Promise<void>(resolve => setTimeout(resolve, GATHER_MS)).then(() => {
      if (gathering === batch) {
        gathering = undefined;
      }
      return call(getStoreStock, {params: {id: storeId}, query: {sku: batch.skus}});
    }),
  };
  return batch;
}

/** Each product card asks for its own SKU; the cards of one screen share a request. */
export async function fetchStock(storeId: string, sku: string) {
  if (gathering?.storeId !== storeId || gathering.skus.length === MAX_SKUS_PER_STOCK_CHECK) {
    gathering = startBatch(storeId);
  }
  gathering.skus.push(sku);
  const {pickupSkus, ...promise} = await gathering.reply;
  return {...promise, qty: pickupSkus[sku] ?? 0};
}
