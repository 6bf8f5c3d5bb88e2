import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import {formatPlace} from '@supply/contract/profile';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {IconTile} from '../../components/Icon';
import {Loaded} from '../../components/Loaded';
import {PickupProgress} from '../../components/order/PickupProgress';
import {StatusChip} from '../../components/order/StatusChip';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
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
        <View className="flex-row flex-wrap gap-2">
          <Button className="grow" variant="secondary" title="Done" onPress={done} />
          <Button
            className="grow"
            title="View order"
            onPress={() => navigation.replace('Order', params)}
          />
        </View>
      }>
      <Loaded query={query}>
        {order => {
          const waits = order.status === 'pending_approval';
          const isPickup = order.fulfillment === 'pickup';
          return (
            <>
              <Card>
                <View className="flex-row items-center gap-3">
                  <IconTile
                    name={waits ? 'hourglass-outline' : 'checkmark-circle'}
                    tone={waits ? 'warning' : 'good'}
                  />
                  <View className="flex-1 gap-1">
                    <Text role="heading" variant="heading">
                      Order {order.number}
                    </Text>
                    <StatusChip status={order.status} />
                  </View>
                </View>
                <Text tone="quiet">
                  {waits
                    ? `It needs approval from ${order.approverName}. We will tell you the decision.`
                    : 'Thank you. We will tell you as it moves along.'}
                </Text>
              </Card>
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
