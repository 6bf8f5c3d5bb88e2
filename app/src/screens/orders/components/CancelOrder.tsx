import {useState} from 'react';
import type {Order} from '@supply/contract/orders';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {useIsOnline} from '../../../context/connectivity';
import {messageOf} from '../../../services/api-error';
import {useCancel} from '../../../services/orders';
import {showToast} from '../../../utils/toasts';

export function CancelOrder({order}: {order: Order}) {
  const isOnline = useIsOnline();
  const cancel = useCancel(order.id);
  const [isAsking, setIsAsking] = useState(false);
  const confirm = () =>
    void cancel.mutateAsync().then(
      () => showToast(`Order ${order.number} cancelled`),
      (error: unknown) => showToast(messageOf(error), 'bad'),
    );
  return (
    <>
      <Button
        variant="danger"
        title={isOnline ? 'Cancel order' : 'Cancelling needs a connection'}
        disabled={!isOnline}
        busy={cancel.isPending}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={`Cancel ${order.number}?`}
          message="Nothing will be supplied or charged."
          confirm="Yes, cancel it"
          keep="Keep order"
          onConfirm={confirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
