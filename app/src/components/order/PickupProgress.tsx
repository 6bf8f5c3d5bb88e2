import {awaitsHandover} from '@supply/contract/order-states';
import type {Order} from '@supply/contract/orders';
import {usePickupStatus} from '../../hooks/use-pickup-status';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {changeCollector} from '../../services/orders';
import {useProfile} from '../../services/profile';
import {Button} from '../Button';
import {Card, RowGroup} from '../Card';
import {Text} from '../Text';
import {Timeline} from '../Timeline';
import {CollectorRow} from './CollectorRow';

function stepsOf({status, approverId, place}: Order) {
  const waits = status === 'pending_approval';
  return [
    ...(approverId ? [{title: waits ? 'Approval' : 'Approved', isAhead: waits}] : []),
    {title: `Sent to ${place.label}`, isAhead: waits},
    {title: 'Ready at the counter', isAhead: status !== 'ready_for_pickup'},
    {title: 'Collected', isAhead: true},
  ];
}

function OpenPickup({order}: {order: Order}) {
  const navigation = useAppNavigation();
  const {headline, advice, tone} = usePickupStatus(order);
  const isBuyer = useProfile().data?.user.id === order.userId;
  return (
    <>
      <Card>
        <Text role="heading" variant="heading" tone={tone}>
          {headline}
        </Text>
        <Text variant="small" tone="quiet">
          {advice}
        </Text>
        <Timeline steps={stepsOf(order)} />
        {!!order.pickupCode && (
          <Button
            icon="qr-code-outline"
            title={`Show pickup pass · ${order.pickupCode}`}
            onPress={() => navigation.navigate('PickupPass', {id: order.id})}
          />
        )}
      </Card>
      {isBuyer && (
        <RowGroup>
          <CollectorRow
            value={order.collector}
            onChange={collector => changeCollector(order.id, collector)}
          />
        </RowGroup>
      )}
    </>
  );
}

/** Where a pickup order stands, until it is handed over. */
export function PickupProgress({order}: {order: Order}) {
  return awaitsHandover(order) ? <OpenPickup order={order} /> : null;
}
