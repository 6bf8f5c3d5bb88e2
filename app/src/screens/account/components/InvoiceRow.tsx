import {View} from 'react-native';
import type {Invoice} from '@supply/contract/billing';
import {formatCents} from '@supply/contract/money';
import {RowGroup} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {formatDay} from '../../../utils/calendar-days';

const STATUSES = {
  open: {label: 'Open', tone: 'brand'},
  overdue: {label: 'Overdue', tone: 'bad'},
  paid: {label: 'Paid', tone: 'good'},
} as const;

export function InvoiceRow({invoice}: {invoice: Invoice}) {
  const navigation = useAppNavigation();
  const {number, status, issued, due, amountCents, leftCents, orderId, orderNumber} = invoice;
  const isPartPaid = leftCents > 0 && leftCents < amountCents;
  const facts = [
    `Issued ${formatDay(issued)}`,
    isPartPaid && `${formatCents(invoice.paidCents)} of ${formatCents(amountCents)} paid`,
  ];
  return (
    <RowGroup>
      <View accessible className="gap-1 px-4 py-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title" className="shrink">
            {number}
          </Text>
          <Text variant="title">
            {status === 'paid' ? formatCents(amountCents) : `${formatCents(leftCents)} left`}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong" tone={status === 'overdue' ? 'bad' : 'quiet'}>
            Due {formatDay(due)}
          </Text>
          <Chip {...STATUSES[status]} />
        </View>
        <Text variant="small" tone="quiet">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {!!orderId && (
        <Touchable
          onPress={() => navigation.push('Order', {id: orderId})}
          className="min-h-11 flex-row items-center justify-between px-4">
          <Text variant="strong" tone="brand">
            Order {orderNumber}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
      )}
    </RowGroup>
  );
}
