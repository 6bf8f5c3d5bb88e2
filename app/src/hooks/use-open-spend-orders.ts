import {PLACED_STATUSES} from '@supply/contract/order-states';
import type {OrderFilters} from '@supply/contract/orders';
import type {DateRange} from '@supply/contract/spend';
import {useAppNavigation} from '../navigation/use-app-navigation';
import {formatRange} from '../utils/calendar-days';

export type SpendFilters = {[Filter in keyof OrderFilters]?: string};

/** Opens the orders behind a figure of spend. */
export function useOpenSpendOrders() {
  const navigation = useAppNavigation();
  return (subject: string, {from, to}: DateRange, filters?: SpendFilters) =>
    navigation.push('MatchingOrders', {
      title: `${subject} · ${formatRange({from, to})}`,
      scope: 'all',
      status: PLACED_STATUSES.join(','),
      from,
      to,
      ...filters,
    });
}
