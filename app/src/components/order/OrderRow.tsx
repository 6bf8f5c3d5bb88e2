import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {Order} from '@supply/contract/orders';
import {countOf} from '@supply/contract/words';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {formatDate} from '../../utils/dates';
import {Row} from '../Row';
import {Text} from '../Text';
import {STATUS_TONES, StatusChip} from './StatusChip';

export function OrderRow({order, showBuyer}: {order: Order; showBuyer?: boolean}) {
  const navigation = useAppNavigation();
  const facts = [
    formatDate(order.createdAt),
    showBuyer ? order.userName : countOf(order.lines.length, 'item'),
  ];
  return (
    <Row
      icon={order.fulfillment === 'pickup' ? 'storefront-outline' : 'cube-outline'}
      tone={STATUS_TONES[order.status]}
      title={order.number}
      detail={facts.join(' · ')}
      onPress={() => navigation.push('Order', {id: order.id})}>
      <Text variant="small" numberOfLines={1}>
        {order.lines.map(line => line.name.split(',')[0]).join(' · ')}
      </Text>
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-1">
        <StatusChip status={order.status} />
        <Text variant="title">{formatCents(order.totalCents)}</Text>
      </View>
    </Row>
  );
}
