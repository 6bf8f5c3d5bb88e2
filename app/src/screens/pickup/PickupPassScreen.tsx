import {STATUS_LABELS} from '@supply/contract/order-states';
import type {Order} from '@supply/contract/orders';
import {formatPlace} from '@supply/contract/profile';
import {hoursToday, weeklyHours} from '@supply/contract/store-hours';
import {Card, RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {CollectorRow} from '../../components/order/CollectorRow';
import {OrderLines} from '../../components/order/OrderLines';
import {QrCode} from '../../components/QrCode';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/params';
import {changeCollector, useOrder} from '../../services/orders';
import {useStore} from '../../services/stores';
import {dial} from '../../utils/contact';

function Pass({order, code}: {order: Order; code: string}) {
  const store = useStore(order.storeId).data;
  const phone = store?.phone;
  return (
    <>
      <Card className="items-center">
        <Text variant="label" tone="quiet">
          Order {order.number}
        </Text>
        <QrCode value={code} label={`QR code of pickup code ${[...code].join(' ')}`} size={200} />
        <Text variant="figure" selectable className="tracking-[6px]">
          {code}
        </Text>
        <Text variant="small" tone="quiet" className="text-center">
          Show this at the counter. It opens without a connection.
        </Text>
      </Card>
      <RowGroup>
        <Row
          icon="storefront-outline"
          title={order.place.label}
          detail={formatPlace(order.place)}
        />
        {store && (
          <Row
            icon="time-outline"
            title={hoursToday(store, new Date())}
            detail={weeklyHours(store.week)
              .map(({days, hours}) => `${days} ${hours}`)
              .join('\n')}
          />
        )}
        {!!phone && (
          <Row
            icon="call-outline"
            title="Call the store"
            detail={phone}
            onPress={() => dial(phone)}
          />
        )}
        <CollectorRow
          value={order.collector}
          onChange={collector => changeCollector(order.id, collector)}
        />
      </RowGroup>
      <Section title="Items">
        <OrderLines lines={order.lines} />
      </Section>
    </>
  );
}

export function PickupPassScreen({route: {params}, navigation}: ScreenProps<'PickupPass'>) {
  const query = useOrder(params.id);
  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>
        {order =>
          order.pickupCode ? (
            <Pass order={order} code={order.pickupCode} />
          ) : (
            <EmptyState
              icon={
                order.status === 'picked_up' ? 'checkmark-circle-outline' : 'storefront-outline'
              }
              tone={order.status === 'picked_up' ? 'good' : 'quiet'}
              title={STATUS_LABELS[order.status]}
              message={`A pass shows only while order ${order.number} waits at the counter.`}
              action={{title: 'View order', onPress: () => navigation.replace('Order', params)}}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
