import {View} from 'react-native';
import type {Balance} from '@supply/contract/billing';
import {formatCents} from '@supply/contract/money';
import {Card} from '../../../components/Card';
import {ShareBar} from '../../../components/charts/ShareBar';
import {Fact} from '../../../components/Fact';
import {StatCard, StatCards} from '../../../components/StatCard';
import {Text} from '../../../components/Text';

function Credit({openBalanceCents, uninvoicedCents, ...balance}: Balance) {
  const {creditLimitCents: limit, availableCreditCents: available} = balance;
  const uninvoiced = (
    <Fact label="Ordered, not yet invoiced" value={formatCents(uninvoicedCents)} />
  );
  if (limit === null || available === null) {
    return (
      <Card>
        <Fact label="Credit limit" value="None set" />
        {uninvoiced}
      </Card>
    );
  }
  return (
    <Card>
      <View accessible>
        <Text variant="caption" tone="quiet">
          Available credit
        </Text>
        <Text variant="figure" tone={available < 0 ? 'bad' : 'ink'}>
          {formatCents(available)}
        </Text>
      </View>
      <ShareBar
        height={10}
        whole={limit}
        value={limit - available}
        color={available < 0 ? 'bad' : 'brand'}
      />
      <View className="gap-1.5">
        <Fact label="Credit limit" value={formatCents(limit)} />
        <Fact label="Less open balance" value={formatCents(openBalanceCents)} />
        <Fact label="Less orders not yet invoiced" value={formatCents(uninvoicedCents)} />
      </View>
      {available < 0 && (
        <Text variant="small" tone="quiet">
          The account is over its credit limit. You can still place orders.
        </Text>
      )}
    </Card>
  );
}

export function BalanceFigures({balance, terms}: {balance: Balance; terms: string | null}) {
  const isLate = balance.overdueCount > 0;
  return (
    <>
      <StatCards>
        <StatCard
          label="Open balance"
          value={formatCents(balance.openBalanceCents)}
          note={terms ? {label: 'Terms', value: terms} : {label: 'On all invoices'}}
        />
        <StatCard
          label="Overdue"
          value={formatCents(balance.overdueCents)}
          tone={isLate ? 'bad' : undefined}
          note={
            isLate
              ? {label: 'Invoices', value: balance.overdueCount.toLocaleString('en-US')}
              : {label: 'All up to date'}
          }
        />
      </StatCards>
      <Credit {...balance} />
    </>
  );
}
