import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {Order} from '@supply/contract/orders';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Decision} from '../../../components/order/Decision';
import {RequesterSpend} from '../../../components/order/RequesterSpend';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {formatAge} from '../../../utils/dates';

export function ApprovalCard({order}: {order: Order}) {
  const navigation = useAppNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.push('Order', {id: order.id})} className="gap-1">
        {order.fulfillment === 'pickup' && (
          <Chip tone="warning" icon="flash" label="Urgent: store pickup" />
        )}
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title">{order.userName}</Text>
          <Text variant="heading">{formatCents(order.totalCents)}</Text>
        </View>
        <Text variant="small" tone="quiet">
          {[order.number, formatAge(order.createdAt), order.costCenter].filter(Boolean).join(' · ')}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text variant="small" numberOfLines={2} className="flex-1">
            {order.lines.map(line => `${line.qty} × ${line.name}`).join('; ')}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </View>
      </Touchable>
      <RequesterSpend order={order} />
      <Decision small order={order} />
    </Card>
  );
}
