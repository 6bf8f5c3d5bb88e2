import type {Order} from '@supply/contract/orders';
import {RetryBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {AddedSheet} from '../../../components/lists/AddedSheet';
import {useIsOnline} from '../../../context/connectivity';
import {useReorder} from '../../../services/cart';

export function Reorder({order}: {order: Order}) {
  const isOnline = useIsOnline();
  const reorder = useReorder(order.id);
  return (
    <>
      <RetryBanner error={reorder.error} />
      <Button
        variant="secondary"
        icon="repeat-outline"
        title={isOnline ? 'Reorder' : 'Reordering needs a connection'}
        disabled={!isOnline}
        busy={reorder.isPending}
        onPress={reorder.mutate}
      />
      {reorder.data && <AddedSheet {...reorder.data} onClose={reorder.reset} />}
    </>
  );
}
