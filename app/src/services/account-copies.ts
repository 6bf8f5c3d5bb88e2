import {canApprove, type Role} from '@supply/contract/roles';
import {spendPeriod} from '@supply/contract/spend';
import {HOUR} from '@supply/contract/time';
import {firstInvoicesQuery, INVOICE_VIEWS} from './billing';
import {devicesQuery} from './devices';
import {queryClient} from './query-client';
import {spendQuery, topItemsQuery} from './spend';

const RENEW = {staleTime: HOUR};

/**
 * Saves what the account screens show, so that they open offline without ever having been visited.
 * It skips copies that are recent and that no order has outdated, and asks for one thing at a time.
 */
export async function saveAccountCopies(role: Role, signal: AbortSignal) {
  const steps = [
    ...spendPeriod.options.flatMap(period => [
      () => queryClient.prefetchQuery({...spendQuery(role, period), ...RENEW}),
      () => queryClient.prefetchQuery({...topItemsQuery(role, period), ...RENEW}),
    ]),
    ...(canApprove({role}) ? INVOICE_VIEWS : []).map(
      view => () => queryClient.prefetchQuery({...firstInvoicesQuery(view), ...RENEW}),
    ),
    () => queryClient.prefetchQuery({...devicesQuery, ...RENEW}),
  ];
  for (const step of steps) {
    if (!signal.aborted) {
      await step();
    }
  }
}

/** For a pull to refresh: an account screen draws on the profile, orders and invoices at once. */
export const refreshAccount = () => queryClient.invalidateQueries();
