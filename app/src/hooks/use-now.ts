import {useEffect, useState} from 'react';
import {SECOND} from '@supply/contract/time';

/** The time, for words such as "late" that change while a screen stays open. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 20 * SECOND);
    return () => clearInterval(timer);
  }, []);
  return now;
}
