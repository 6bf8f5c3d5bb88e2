import {useMemo, useState} from 'react';
import type {Point} from '@supply/contract/distance';
import {useProfile} from '../../services/profile';
import {useMyStore, usePostalOrigin} from '../../services/stores';
import {usePosition} from './use-position';

export type Origin = Point & {label: string};

/**
 * Where distances are measured from: a searched postal code, else the phone's position. Without
 * either, the default ship-to or my store gives the list somewhere to start.
 */
export function useOrigin() {
  const {position, locateAgain} = usePosition();
  const [postal, setPostal] = useState<string>();
  const search = usePostalOrigin(postal);

  const profile = useProfile().data;
  const myStore = useMyStore();
  const shipTo = profile?.addresses.find(address => address.id === profile.user.defaultShipToId);
  const isLost = position.status === 'denied' || position.status === 'unavailable';
  const usual = usePostalOrigin(isLost ? (myStore ?? shipTo)?.postal : undefined);

  const here = useMemo(
    () => position.point && {...position.point, label: 'your location'},
    [position.point],
  );
  const origin: Origin | undefined = search.data ?? here ?? usual.data;
  return {
    origin,
    isLoading: !origin && (position.status === 'locating' || search.isLoading || usual.isLoading),
    positionStatus: position.status,
    isSearch: !!search.data,
    searchError: search.error,
    searchFor: (code?: string) =>
      code && code === postal ? void search.refetch() : setPostal(code),
    locateAgain,
  };
}
