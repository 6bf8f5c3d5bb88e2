import type {OrderRequest} from '@supply/contract/checkout';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {useSubmitOrder} from '../../services/checkout';

/** Submits, and on success leaves only the confirmation above the stack's first screen. */
export function usePlaceOrder() {
  const navigation = useAppNavigation();
  const submit = useSubmitOrder();
  const place = (body: OrderRequest) =>
    void submit.mutateAsync(body).then(
      ({id}) => {
        const [first] = navigation.getState().routes;
        navigation.reset({
          index: 1,
          routes: [
            {name: first?.name ?? 'Cart', key: first?.key},
            {name: 'Confirmation', params: {id}},
          ],
        });
      },
      // The screen shows `error`.
      () => {},
    );
  return {place, error: submit.error, isPending: submit.isPending};
}
