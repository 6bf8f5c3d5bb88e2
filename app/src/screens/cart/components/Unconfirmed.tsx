import {useIsMutating} from '@tanstack/react-query';
import {formatCents} from '@supply/contract/money';
import {Banner} from '../../../components/Banner';
import {useIsOnline} from '../../../context/connectivity';
import {useAppSelector} from '../../../features/store';
import type {usePlaceOrder} from '../use-place-order';

/** Shown while a submit got no answer, also after a restart. */
export function Unconfirmed({place}: Pick<ReturnType<typeof usePlaceOrder>, 'place'>) {
  const submission = useAppSelector(state => state.checkout.unconfirmed);
  const isSending = useIsMutating({mutationKey: ['submit']}) > 0;
  const isOnline = useIsOnline();
  if (!submission || isSending) {
    return null;
  }
  return (
    <Banner
      tone="bad"
      title="Your order is not confirmed yet"
      message={`No answer came for your order of ${formatCents(submission.body.totalCents)}. Trying again cannot order it twice.`}
      action={{title: 'Try again', disabled: !isOnline, onPress: () => place(submission.body)}}
    />
  );
}
