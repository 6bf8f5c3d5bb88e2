import type {Order} from '@supply/contract/orders';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {usePickupStatus} from '../../../hooks/use-pickup-status';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {useOpenPickups} from '../../../services/orders';

function PickupRow({order}: {order: Order}) {
  const navigation = useAppNavigation();
  const {headline, tone} = usePickupStatus(order);
  return (
    <Row
      icon={order.pickupCode ? 'qr-code-outline' : 'storefront-outline'}
      tone={tone}
      title={headline}
      detail={`${order.number} at ${order.place.label}`}
      onPress={() => navigation.navigate(order.pickupCode ? 'PickupPass' : 'Order', {id: order.id})}
    />
  );
}

export function OpenPickups() {
  const orders = useOpenPickups().data ?? [];
  return (
    orders.length > 0 && (
      <RowGroup>
        {orders.map(order => (
          <PickupRow key={order.id} order={order} />
        ))}
      </RowGroup>
    )
  );
}
