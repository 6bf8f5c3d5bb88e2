import {useMemo} from 'react';
import type {WantedLine} from '@supply/contract/checkout';
import {nearestFirst, type Point} from '@supply/contract/distance';
import type {Store, StoreAvailability} from '@supply/contract/stores';
import {useStoreAvailability, useStores} from './stores';

/** A store, how far away it is, and what it can do about some lines. */
export interface StoreOffer extends Store, StoreAvailability {
  miles: number;
  checkedAt: string;
  /** It has every unit and is taking orders. */
  hasEverything: boolean;
}

/** Every store's offer, nearest first. The distances are worked out here, on the phone. */
export function useStoreOffers(lines: readonly WantedLine[], origin: Point | undefined) {
  const stores = useStores();
  const availability = useStoreAvailability(lines);
  const data = useMemo((): StoreOffer[] | undefined => {
    if (!stores.data || !availability.data || !origin) {
      return undefined;
    }
    const {items, checkedAt} = availability.data;
    const byStore = new Map(items.map(item => [item.storeId, item]));
    return nearestFirst(stores.data, origin).flatMap(({place: store, miles}) => {
      const item = byStore.get(store.id);
      const hasEverything = !!item?.readyBy && item.lacks.every(units => units === 0);
      return item ? {...store, ...item, miles, checkedAt, hasEverything} : [];
    });
  }, [stores.data, availability.data, origin]);
  return {
    data,
    error: stores.error ?? availability.error,
    refetch: () => Promise.all([stores.refetch(), availability.refetch()]),
  };
}
