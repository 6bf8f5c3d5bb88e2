import {useState} from 'react';
import {View} from 'react-native';
import type {CounterOrder} from '@supply/contract/counter';
import {formatReadyBy} from '@supply/contract/store-hours';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Dialog} from '../../../components/Dialog';
import {Text} from '../../../components/Text';
import {fieldErrorsOf, messageOf} from '../../../services/api-error';
import {type CounterAction, useCounterAction} from '../../../services/counter';
import {showToast} from '../../../utils/toasts';
import {CannotFillSheet} from './CannotFillSheet';
import {HandOverForm} from './HandOverForm';

const OUTCOMES: Record<CounterAction['kind'], string> = {
  ready: 'is ready. The customer has been told.',
  cannotFill: 'is cancelled. The customer has been told.',
  handOver: 'has the right code. Hand it over.',
  reshelve: 'is cancelled. Put its items back on the shelf.',
};

export function OrderTicket({
  order,
  storeKey,
  timeZone,
}: {
  order: CounterOrder;
  storeKey: string;
  timeZone: string;
}) {
  const action = useCounterAction(storeKey, order.id);
  const [asking, setAsking] = useState<'cannotFill' | 'reshelve'>();
  const close = () => setAsking(undefined);
  const run = (chosen: CounterAction) =>
    void action.mutateAsync(chosen).then(
      () => showToast(`${order.number} ${OUTCOMES[chosen.kind]}`),
      (error: unknown) =>
        fieldErrorsOf(error).pickupCode ?? showToast(`${order.number}: ${messageOf(error)}`, 'bad'),
    );
  const due = order.readyBy && formatReadyBy(order.readyBy, timeZone, new Date());

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{order.number}</Text>
        {order.status === 'cancelled' && <Chip tone="bad" icon="close-circle" label="Cancelled" />}
        {order.status === 'submitted' && (
          <Chip
            tone={order.isLate ? 'bad' : 'brand'}
            icon="time-outline"
            label={order.isLate ? `Late: was due ${due}` : `Due ${due}`}
          />
        )}
      </View>
      <Text variant="small" tone="quiet">
        {order.buyerName} · {order.companyName}
      </Text>
      {!!order.collectorName && (
        <Chip
          tone="brand"
          icon="person-outline"
          label={`To be collected by ${order.collectorName}`}
        />
      )}
      {order.lines.map(line => (
        <View key={line.sku} className="flex-row items-start gap-3">
          <Text variant="title" className="min-w-10 text-right">
            {line.qty} ×
          </Text>
          <View className="flex-1">
            <Text>{line.name}</Text>
            <Text variant="caption" tone="quiet">
              SKU {line.sku} · {line.uom}
            </Text>
          </View>
        </View>
      ))}
      {order.status === 'submitted' && (
        <View className="flex-row gap-2">
          <Button
            small
            variant="danger"
            title="Can't fill"
            label={`Can't fill ${order.number}`}
            disabled={action.isPending}
            onPress={() => setAsking('cannotFill')}
            className="grow"
          />
          <Button
            small
            icon="checkmark"
            title="Ready"
            label={`Ready ${order.number}`}
            busy={action.isPending}
            onPress={() => run({kind: 'ready'})}
            className="grow-[3]"
          />
        </View>
      )}
      {order.status === 'ready_for_pickup' && (
        <HandOverForm
          busy={action.isPending}
          error={fieldErrorsOf(action.error).pickupCode}
          onCode={pickupCode => run({kind: 'handOver', pickupCode})}
        />
      )}
      {order.mayReshelve && (
        <Button
          small
          variant="danger"
          title="Return to the shelf"
          onPress={() => setAsking('reshelve')}
        />
      )}
      {asking === 'cannotFill' && (
        <CannotFillSheet
          order={order}
          onConfirm={skus => run({kind: 'cannotFill', skus})}
          onClose={close}
        />
      )}
      {asking === 'reshelve' && (
        <Dialog
          title={`Return ${order.number} to the shelf?`}
          message="The order is cancelled and the customer is told."
          confirm="Yes, return it"
          keep="Keep it here"
          onConfirm={() => run({kind: 'reshelve'})}
          onClose={close}
        />
      )}
    </Card>
  );
}
