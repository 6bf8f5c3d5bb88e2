import type {Fulfillment} from '@supply/contract/cart';
import type {Order} from '@supply/contract/orders';
import {RetryBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {setFulfillment, useReorder} from '../../../services/cart';
import {showToast} from '../../../utils/toasts';

/** For an order that its store could not fill. */
export function TryElsewhere({order}: {order: Order}) {
  const navigation = useAppNavigation();
  const reorder = useReorder(order.id);
  async function refillCart(fulfillment: Fulfillment) {
    // A second tap, after coming back, must not add the items again.
    const {skipped} = reorder.data ?? (await reorder.mutateAsync());
    if (skipped.length > 0) {
      showToast(`Left out: ${skipped.map(({product}) => product.name).join('; ')}`, 'warning');
    }
    setFulfillment(fulfillment);
    navigation.push('Cart');
    if (fulfillment === 'pickup') {
      navigation.push('StorePicker');
    }
  }
  // The banner shows a failure.
  const choose = (fulfillment: Fulfillment) => () => void refillCart(fulfillment).catch(() => {});
  return (
    <Card>
      <Text role="heading" variant="title">
        Get the same items another way
      </Text>
      <RetryBanner error={reorder.error} />
      <Button
        icon="storefront-outline"
        title="Find another store"
        disabled={reorder.isPending}
        onPress={choose('pickup')}
      />
      <Button
        variant="secondary"
        icon="cube-outline"
        title="Ship them instead"
        disabled={reorder.isPending}
        onPress={choose('ship')}
      />
    </Card>
  );
}
