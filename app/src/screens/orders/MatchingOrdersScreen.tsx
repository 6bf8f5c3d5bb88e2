import {orderFilters} from '@supply/contract/orders';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PagedScreen} from '../../components/ListScreen';
import {OrderRow} from '../../components/order/OrderRow';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/params';
import {useOrders} from '../../services/orders';

export function MatchingOrdersScreen({route: {params}}: ScreenProps<'MatchingOrders'>) {
  const filters = orderFilters.safeParse({...params, status: params.status?.split(',')}).data ?? {};
  return (
    <PagedScreen
      query={useOrders(filters)}
      before={
        <Text role="heading" variant="title" className="pl-1">
          {params.title}
        </Text>
      }
      keyOf={order => order.id}
      renderItem={order => (
        <RowGroup>
          <OrderRow showBuyer order={order} />
        </RowGroup>
      )}
      empty={
        <EmptyState
          icon="receipt-outline"
          title="No orders"
          message="Go back and choose a longer period."
        />
      }
    />
  );
}
