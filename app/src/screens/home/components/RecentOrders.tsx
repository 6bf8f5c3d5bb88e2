import {RowGroup} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {OrderRow} from '../../../components/order/OrderRow';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Skeleton} from '../../../components/Skeleton';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {useRecentOrders} from '../../../services/orders';

const SHOWN = 3;

export function RecentOrders() {
  const navigation = useAppNavigation();
  const recent = useRecentOrders();
  const seeAll = {
    title: 'See all',
    label: 'See all orders',
    onPress: () => navigation.navigate('OrdersTab', {screen: 'Orders', pop: true}),
  };
  return (
    <Section title="Recent orders" action={recent.data?.length ? seeAll : undefined}>
      <Loaded query={recent} skeleton={<Skeleton rows={2} />}>
        {orders => (
          <RowGroup>
            {orders.slice(0, SHOWN).map(order => (
              <OrderRow key={order.id} order={order} />
            ))}
            {orders.length === 0 && (
              <Row
                icon="bag-handle-outline"
                title="No orders yet"
                detail="Browse the catalog at your account prices"
                onPress={() => navigation.navigate('ShopTab')}
              />
            )}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
