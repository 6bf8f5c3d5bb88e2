import {useState} from 'react';
import {RECENT_ORDER_DAYS} from '@supply/contract/limits';
import {type OrderStatus, RECEIVED_STATUSES} from '@supply/contract/order-states';
import {RowGroup} from '../../components/Card';
import {ChipRow, FilterChip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {PagedScreen} from '../../components/ListScreen';
import {OrderRow} from '../../components/order/OrderRow';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {useOrders, useRecentOrders} from '../../services/orders';

const FILTERS: Record<string, OrderStatus[] | undefined> = {
  All: undefined,
  Waiting: ['pending_approval'],
  'In progress': ['submitted', 'processing', 'shipped'],
  Ready: ['ready_for_pickup'],
  Completed: RECEIVED_STATUSES,
  Rejected: ['rejected'],
  Cancelled: ['cancelled'],
};

export function OrdersScreen() {
  const navigation = useAppNavigation();
  const [chosen, setChosen] = useState('All');
  const status = FILTERS[chosen];
  const query = useOrders({status});
  // The phone's copy stands in until the server answers, and offline.
  const saved = useRecentOrders().data?.filter(order => !status || status.includes(order.status));
  const data = query.data ?? (saved && {pages: [{items: saved, nextCursor: null}]});
  return (
    <PagedScreen
      query={{...query, data}}
      top={
        <ChipRow>
          {Object.keys(FILTERS).map(name => (
            <FilterChip
              key={name}
              label={name}
              selected={name === chosen}
              onPress={() => setChosen(name)}
            />
          ))}
        </ChipRow>
      }
      keyOf={order => order.id}
      renderItem={order => (
        <RowGroup>
          <OrderRow order={order} />
        </RowGroup>
      )}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={status ? 'No orders here' : 'No orders yet'}
          message={`Your orders of the last ${RECENT_ORDER_DAYS} days show here.`}
          action={
            status
              ? {title: 'Show all', onPress: () => setChosen('All')}
              : {title: 'Start shopping', onPress: () => navigation.navigate('ShopTab')}
          }
        />
      }
    />
  );
}
