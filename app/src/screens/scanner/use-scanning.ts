import {useEffect, useRef, useState} from 'react';
import {savedPrinterIdIn} from '@supply/contract/printer-labels';
import type {Product} from '@supply/contract/products';
import {useIsOnline} from '../../context/connectivity';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {useCodeLookup} from '../../services/scan';
import {createHeldCodes} from './held-codes';

/** Turns codes into a product, one at a time. `isWatching` is false while the camera is off. */
export function useScanning(isWatching: boolean, onFound: (product: Product) => void) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const lookup = useCodeLookup();
  const [held] = useState(createHeldCodes);
  const lastSeen = useRef<string>(undefined);
  // A ref, since the next frame can arrive before the next render.
  const isBusy = useRef(false);

  // The user may come back, from a sheet or another screen, still pointing at the same code.
  const isReady = isWatching && !lookup.data;
  useEffect(() => {
    if (isReady && lastSeen.current) {
      held.hold(lastSeen.current);
    }
  }, [isReady, held]);

  function lookUp(code: string) {
    isBusy.current = true;
    lookup.mutate(code, {
      onSuccess: product => product && onFound(product),
      onSettled: product => void (isBusy.current = !!product),
    });
  }

  function onCodes(codes: string[]) {
    const code = held.newAmong(codes).find(value => isOnline || savedPrinterIdIn(value));
    if (!code || isBusy.current) {
      return;
    }
    held.hold(code);
    lastSeen.current = code;
    const printerId = savedPrinterIdIn(code);
    if (printerId) {
      navigation.navigate('SavedPrinter', {id: printerId});
    } else {
      lookUp(code);
    }
  }

  function resume() {
    isBusy.current = false;
    lookup.reset();
  }

  return {lookup, lookUp, onCodes, resume};
}
