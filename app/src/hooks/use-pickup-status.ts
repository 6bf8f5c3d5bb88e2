import {RESHELVE_AFTER_DAYS} from '@supply/contract/counter';
import type {Order} from '@supply/contract/orders';
import {useStore} from '../services/stores';
import type {Tone} from '../theme/tokens';
import {timeAtStore} from '../utils/time-at-store';
import {useNow} from './use-now';

/** An open pickup order's state in words. Asking for its store also saves that for the offline pass. */
export function usePickupStatus({status, storeId, readyBy}: Order): {
  headline: string;
  advice: string;
  tone: Tone;
} {
  const now = useNow();
  const store = useStore(storeId).data;
  if (status === 'pending_approval') {
    return {
      tone: 'warning',
      headline: 'The hour starts on approval',
      advice: 'The store is holding the items meanwhile.',
    };
  }
  if (status === 'ready_for_pickup') {
    return {
      tone: 'good',
      headline: 'Ready to collect',
      advice: `The store keeps it for ${RESHELVE_AFTER_DAYS} days. Show the pass at the counter.`,
    };
  }
  const due = readyBy && store && timeAtStore(readyBy, store);
  if (due && new Date(readyBy) < now) {
    return {
      tone: 'bad',
      headline: 'Running late',
      advice: `It was due ${due}. Wait for our message before you set out, or cancel it.`,
    };
  }
  return {
    tone: 'brand',
    headline: due ? `Ready by ${due}` : 'Being picked',
    advice: 'We will tell you as soon as it is at the counter.',
  };
}
