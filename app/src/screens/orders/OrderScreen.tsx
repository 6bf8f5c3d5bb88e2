import {mayDecide} from '@supply/contract/approval';
import {allows, STATUS_LABELS} from '@supply/contract/order-states';
import {formatPlace} from '@supply/contract/profile';
import {Card} from '../../components/Card';
import {Fact} from '../../components/Fact';
import {Loaded} from '../../components/Loaded';
import {Decision} from '../../components/order/Decision';
import {OrderLines} from '../../components/order/OrderLines';
import {PickupProgress} from '../../components/order/PickupProgress';
import {RequesterSpend} from '../../components/order/RequesterSpend';
import {Totals} from '../../components/order/Totals';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Timeline} from '../../components/Timeline';
import type {ScreenProps} from '../../navigation/params';
import {useOrder} from '../../services/orders';
import {useProfile} from '../../services/profile';
import {formatDateTime} from '../../utils/dates';
import {CancelOrder} from './components/CancelOrder';
import {OrderSummary} from './components/OrderSummary';
import {Reorder} from './components/Reorder';
import {Shipments} from './components/Shipments';
import {TryElsewhere} from './components/TryElsewhere';

export function OrderScreen({route}: ScreenProps<'Order'>) {
  const query = useOrder(route.params.id);
  const user = useProfile().data?.user;
  const toDecide =
    query.data && user && allows(query.data, 'approve') && mayDecide(user, query.data)
      ? query.data
      : undefined;
  return (
    <Screen onRefresh={query.refetch} footer={toDecide && <Decision order={toDecide} />}>
      <Loaded query={query}>
        {order => (
          <>
            <OrderSummary order={order} />
            {toDecide && <RequesterSpend order={order} />}
            {order.shortSkus && order.userId === user?.id && <TryElsewhere order={order} />}
            <PickupProgress order={order} />
            <Shipments order={order} />
            <Section title="Items">
              <OrderLines lines={order.lines} />
              <Totals subtotalCents={order.subtotalCents} taxCents={order.taxCents} />
            </Section>
            <Section title="Details">
              <Card>
                <Fact
                  label={order.fulfillment === 'pickup' ? 'Pick up at' : 'Ship to'}
                  value={order.place.label}
                />
                <Fact label="Address" value={formatPlace(order.place)} />
                {!!order.poNumber && <Fact label="PO number" value={order.poNumber} />}
                {!!order.costCenter && <Fact label="Cost center" value={order.costCenter} />}
                <Fact
                  label="Payment"
                  value={order.payment === 'card' ? 'Card on file' : 'Account billing'}
                />
              </Card>
            </Section>
            <Section title="History">
              <Card>
                <Timeline
                  steps={order.history.map(({at, status, by}) => ({
                    title: STATUS_LABELS[status],
                    detail: [formatDateTime(at), by].filter(Boolean).join(' · '),
                  }))}
                />
              </Card>
            </Section>
            {!toDecide && <Reorder order={order} />}
            {order.userId === user?.id && allows(order, 'cancel') && <CancelOrder order={order} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
