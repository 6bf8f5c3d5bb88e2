import {useEffect, useState} from 'react';
import type {Point} from '@supply/contract/distance';
import {SECOND} from '@supply/contract/time';
import {readPosition} from '../../device/location';
import {askPermission} from '../../device/permissions';

const PATIENCE_MS = 5 * SECOND;
/** The Geolocation API's error code, on phones too. */
const PERMISSION_DENIED = 1;

export type Position =
  | {status: 'locating' | 'denied' | 'unavailable'; point?: undefined}
  | {status: 'found'; point: Point};

async function locate(): Promise<Position> {
  try {
    return (await askPermission('location'))
      ? {status: 'found', point: await readPosition()}
      : {status: 'denied'};
  } catch (error) {
    // A browser may give its refusal only when the position is read.
    const {code} = error as {code?: number};
    return {status: code === PERMISSION_DENIED ? 'denied' : 'unavailable'};
  }
}

/** Where the phone is. This state is the position's only copy: it is never saved or sent. */
export function usePosition() {
  const [position, setPosition] = useState<Position>({status: 'locating'});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let isCurrent = true;
    setPosition({status: 'locating'});
    const timer = setTimeout(() => setPosition({status: 'unavailable'}), PATIENCE_MS);
    // A late answer still counts: the time may have gone on reading the permission prompt.
    void locate().then(found => {
      clearTimeout(timer);
      if (isCurrent) {
        setPosition(found);
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [attempt]);
  return {position, locateAgain: () => setAttempt(attempt + 1)};
}
