import {useState} from 'react';
import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {DateRange, Spend} from '@supply/contract/spend';
import {countOf} from '@supply/contract/words';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ColumnChart} from '../../../components/charts/ColumnChart';
import {EmptyState} from '../../../components/EmptyState';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useOpenSpendOrders} from '../../../hooks/use-open-spend-orders';
import {daysOfMonth, formatDay, monthsIn} from '../../../utils/calendar-days';

const MONTHS_IN_VIEW = 12;
const MONTHS_WITH_NAMES = 6;

const everyMonthOf = (spend: Spend) =>
  monthsIn(spend).map(month => {
    const {totalCents = 0, orderCount = 0} = spend.months.find(row => row.month === month) ?? {};
    return {
      month,
      totalCents,
      name: formatDay(month, 'MMMM yyyy'),
      orders: countOf(orderCount, 'order'),
    };
  });

/** Months of `spend` that lie outside `period` are drawn fainter. */
export function MonthlyChart({spend, period}: {spend: Spend; period: DateRange}) {
  const openOrders = useOpenSpendOrders();
  const months = everyMonthOf(spend);
  const [chosen, setChosen] = useState<string>();
  const selected = months.find(row => row.month === chosen) ?? months.at(-1);
  if (!selected || spend.orderCount === 0) {
    return (
      <Card>
        <EmptyState
          icon="bar-chart-outline"
          title="No spend to chart"
          message="Orders count here once they are submitted. Place one, or choose other dates."
        />
      </Card>
    );
  }
  const index = months.indexOf(selected);
  // A longer range turns a page when the selection steps past the months in view.
  const pagesBack = Math.floor((months.length - 1 - index) / MONTHS_IN_VIEW);
  const first = Math.max(months.length - (pagesBack + 1) * MONTHS_IN_VIEW, 0);
  const inView = months.slice(first, first + MONTHS_IN_VIEW);
  const stepper = (icon: 'chevron-back' | 'chevron-forward', label: string, step: number) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={!months[index + step]}
      onPress={() => setChosen(months[index + step]?.month)}
    />
  );
  return (
    <Section title="By month">
      <Card>
        <ColumnChart
          label="Spend by month"
          selected={selected.month}
          onSelect={setChosen}
          columns={inView.map(({month, name, totalCents, orders}) => ({
            key: month,
            tick: formatDay(month, inView.length > MONTHS_WITH_NAMES ? 'MMMMM' : 'MMM'),
            description: `${name}: ${formatCents(totalCents)}, ${orders}`,
            cents: totalCents,
            muted: month < period.from.slice(0, 7),
          }))}
        />
        <View className="flex-row items-center rounded-xl bg-raised">
          {stepper('chevron-back', 'Earlier month', -1)}
          <Touchable
            onPress={() => openOrders('All spend', daysOfMonth(selected.month, spend))}
            className="flex-1 py-2">
            <Text variant="caption" tone="quiet" className="text-center">
              {selected.name}
            </Text>
            <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
              <Text variant="title">{formatCents(selected.totalCents)}</Text>
              <Text variant="strong" tone="brand">
                See {selected.orders}
              </Text>
            </View>
          </Touchable>
          {stepper('chevron-forward', 'Later month', 1)}
        </View>
      </Card>
    </Section>
  );
}
