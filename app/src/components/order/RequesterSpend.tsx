import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {Order} from '@supply/contract/orders';
import {useOpenSpendOrders} from '../../hooks/use-open-spend-orders';
import {usePersonSpend} from '../../services/spend';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

function Figure({label, cents}: {label: string; cents?: number}) {
  return (
    <View className="grow">
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Text variant="strong">{cents === undefined ? '…' : formatCents(cents)}</Text>
    </View>
  );
}

/** What an approver weighs an order against. */
export function RequesterSpend({order}: {order: Order}) {
  const {data, isFetching, refetch} = usePersonSpend(order.userId);
  const openOrders = useOpenSpendOrders();
  const isMissing = !data && !isFetching;
  return (
    <Touchable
      onPress={() =>
        data ? openOrders(order.userName, data, {userId: order.userId}) : void refetch()
      }
      className="min-h-[52px] flex-row items-center gap-2 rounded-xl bg-raised px-3 py-2">
      {isMissing ? (
        <Text variant="small" tone="quiet" className="flex-1">
          Their limit and spend could not be loaded. Tap to try again.
        </Text>
      ) : (
        <View className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1">
          <Figure label="Their limit" cents={data?.spendLimitCents} />
          <Figure label="Spent this month" cents={data?.totalCents} />
        </View>
      )}
      <Icon name={isMissing ? 'refresh' : 'chevron-forward'} size={18} />
    </Touchable>
  );
}
