import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {Spend} from '@supply/contract/spend';
import {countOf} from '@supply/contract/words';
import {Icon} from '../../../components/Icon';
import {StatCard, StatCards} from '../../../components/StatCard';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useOpenSpendOrders} from '../../../hooks/use-open-spend-orders';
import {formatRange} from '../../../utils/calendar-days';
import {formatShare} from './share';

export function Headline({spend, scope}: {spend: Spend; scope: string}) {
  const openOrders = useOpenSpendOrders();
  return (
    <Touchable
      onPress={() => openOrders('All spend', spend)}
      className="gap-1 rounded-2xl bg-brand-fill p-4">
      <Text variant="label" tone="on-fill">
        {formatRange(spend)}
      </Text>
      <Text variant="figure" tone="on-fill">
        {formatCents(spend.totalCents)}
      </Text>
      <View className="flex-row flex-wrap items-center gap-1">
        <Text variant="small" tone="on-fill" className="shrink grow">
          {scope}
        </Text>
        <Text variant="strong" tone="on-fill">
          {countOf(spend.orderCount, 'order')}
        </Text>
        <Icon name="chevron-forward" tone="on-fill" size={16} />
      </View>
    </Touchable>
  );
}

export function SideFigures({spend}: {spend: Spend}) {
  const openOrders = useOpenSpendOrders();
  const {pending, savingsCents} = spend;
  const atListPrice = spend.totalCents - spend.taxCents + savingsCents;
  return (
    <StatCards>
      <StatCard
        label={savingsCents < 0 ? 'Above list price' : 'Savings'}
        value={formatCents(Math.abs(savingsCents))}
        tone={savingsCents > 0 ? 'good' : undefined}
        note={{label: 'Of list price', value: formatShare(Math.abs(savingsCents), atListPrice)}}
        onPress={() => openOrders('At account prices', spend, {discounted: 'true'})}
      />
      <StatCard
        label="Awaiting approval"
        value={formatCents(pending.totalCents)}
        tone={pending.orderCount > 0 ? 'warning' : undefined}
        note={{label: 'Not in spend', value: countOf(pending.orderCount, 'order')}}
        onPress={() => openOrders('Waiting for approval', spend, {status: 'pending_approval'})}
      />
    </StatCards>
  );
}
