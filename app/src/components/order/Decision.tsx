import {useState} from 'react';
import {View} from 'react-native';
import {problemWith} from '@supply/contract/fields';
import {MAX_REASON_LENGTH} from '@supply/contract/limits';
import {type Order, rejectReason} from '@supply/contract/orders';
import {useIsOnline} from '../../context/connectivity';
import {codeOf, messageOf} from '../../services/api-error';
import {useApprove, useReject} from '../../services/orders';
import {showToast} from '../../utils/toasts';
import {RetryBanner} from '../Banner';
import {Button} from '../Button';
import {Field} from '../Field';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

/** Approve with one tap, or Reject with a reason. */
export function Decision({order, small}: {order: Order; small?: boolean}) {
  const isOnline = useIsOnline();
  const approve = useApprove(order.id);
  const reject = useReject(order.id);
  const [isRejecting, setIsRejecting] = useState(false);
  const [reason, setReason] = useState('');

  // Promises rather than callbacks, because a decision takes this order's card off the screen.
  const announce = (decided: Promise<Order>, verb: string) =>
    decided.then(
      () => {
        setIsRejecting(false);
        showToast(`Order ${order.number} ${verb}`);
      },
      (error: unknown) => {
        if (codeOf(error) === 'already_decided') {
          setIsRejecting(false);
          showToast(messageOf(error), 'warning');
        }
      },
    );
  const onApprove = () => void announce(approve.mutateAsync(), 'approved');
  const onReject = () => void announce(reject.mutateAsync(reason), 'rejected');

  return (
    <View className="gap-2">
      {codeOf(approve.error) !== 'already_decided' && <RetryBanner error={approve.error} />}
      {!isOnline && (
        <Text variant="small" tone="quiet">
          Approving and rejecting need a connection.
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button
          small={small}
          variant="danger"
          title="Reject"
          label={`Reject ${order.number}`}
          disabled={!isOnline || approve.isPending}
          onPress={() => setIsRejecting(true)}
          className="grow"
        />
        <Button
          small={small}
          icon="checkmark"
          title="Approve"
          label={`Approve ${order.number}`}
          disabled={!isOnline}
          busy={approve.isPending}
          onPress={onApprove}
          className="grow-[3]"
        />
      </View>
      {isRejecting && (
        <Sheet
          title={`Reject ${order.number}`}
          onClose={() => setIsRejecting(false)}
          footer={
            <Button
              variant="danger"
              title="Reject order"
              disabled={!isOnline || !!problemWith(rejectReason, reason)}
              busy={reject.isPending}
              onPress={onReject}
            />
          }>
          <Field
            label="Reason"
            hint={`Required. ${order.userName} will see it.`}
            value={reason}
            onChangeText={setReason}
            maxLength={MAX_REASON_LENGTH}
            multiline
            autoFocus
          />
          <RetryBanner error={reject.error} />
        </Sheet>
      )}
    </View>
  );
}
