import {View} from 'react-native';
import type {Order} from '@supply/contract/orders';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {StatusChip} from '../../../components/order/StatusChip';
import {Text} from '../../../components/Text';
import {formatAge, formatDateTime} from '../../../utils/dates';

export function OrderSummary({order}: {order: Order}) {
  const latest = order.history.at(-1);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          {order.number}
        </Text>
        <View>
          <StatusChip status={order.status} />
        </View>
      </View>
      <Text variant="small" tone="quiet">
        Placed by {order.userName}, {formatDateTime(order.createdAt)}
      </Text>
      {order.status === 'pending_approval' && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={`Sent to ${order.approverName ?? 'your admins'} for approval ${formatAge(order.createdAt)}.`}
        />
      )}
      {order.status === 'rejected' && (
        <Banner tone="bad" title={`Rejected by ${latest?.by}`} message={order.rejectReason ?? ''} />
      )}
      {order.status === 'cancelled' && !!latest?.note && (
        <Banner tone="quiet" message={latest.note} />
      )}
    </Card>
  );
}
