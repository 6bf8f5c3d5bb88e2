import type {Defaults} from '@supply/contract/profile';
import {messageOf} from '../../services/api-error';
import {useChooseDefaults} from '../../services/profile';
import {showToast} from '../../utils/toasts';

/** Saves a default and says how that went. `saving` is the choice that is on its way. */
export function useDefaultChoice() {
  const {mutate, isPending, variables} = useChooseDefaults();
  return {
    saving: isPending ? variables : undefined,
    choose: (choice: Defaults, name: string) =>
      mutate(choice, {
        onSuccess: () => showToast(`Checkout now starts with ${name}`),
        onError: error => showToast(`Your default is unchanged. ${messageOf(error)}`, 'bad'),
      }),
  };
}
