import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import {formatPlace} from '@supply/contract/profile';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {PickupProgress} from '../../components/order/PickupProgress';
import {StatusChip} from '../../components/order/StatusChip';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/params';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {useOrder} from '../../services/orders';

export function ConfirmationScreen({route: {params}}: ScreenProps<'Confirmation'>) {
  const navigation = useAppNavigation();
  const query = useOrder(params.id);
  const done = () => {
    navigation.popToTop();
    navigation.navigate('HomeTab');
  };
  return (
    <Screen
      footer={
        <>
          <Button title="View order" onPress={() => navigation.replace('Order', params)} />
          <Button variant="secondary" title="Done" onPress={done} />
        </>
      }>
      <Loaded query={query}>
        {order => {
          const waits = order.status === 'pending_approval';
          const isPickup = order.fulfillment === 'pickup';
          return (
            <>
              <EmptyState
                icon={waits ? 'hourglass-outline' : 'checkmark-circle-outline'}
                tone={waits ? 'warning' : 'good'}
                title={`Order ${order.number}`}
                message={
                  waits
                    ? `It needs approval from ${order.approverName}. We will tell you the decision.`
                    : isPickup
                      ? 'Thank you. We will tell you when it is at the counter.'
                      : 'Thank you. We will tell you as it moves along.'
                }>
                <View className="mt-1">
                  <StatusChip status={order.status} />
                </View>
              </EmptyState>
              <RowGroup>
                <Row
                  icon={isPickup ? 'storefront-outline' : 'location-outline'}
                  title={order.place.label}
                  detail={formatPlace(order.place)}
                />
                <Row
                  icon="receipt-outline"
                  title={formatCents(order.totalCents)}
                  detail="Total with estimated tax"
                />
              </RowGroup>
              <PickupProgress order={order} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
