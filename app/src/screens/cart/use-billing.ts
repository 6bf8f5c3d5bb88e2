import {poNumberFor} from '@supply/contract/checkout';
import {problemWith} from '@supply/contract/fields';
import type {Payment} from '@supply/contract/orders';
import type {Profile} from '@supply/contract/profile';
import {useAppSelector} from '../../features/store';

/** The draft's billing fields over the user's defaults, less any choice that the company no longer has. */
export function useBilling({user, company}: Profile) {
  const draft = useAppSelector(state => state.checkout.draft);
  const poNumber = draft.poNumber ?? '';
  const wanted = draft.costCenter === undefined ? user.defaultCostCenter : draft.costCenter;
  const costCenter = company.costCenters.find(name => name === wanted) ?? null;
  const payment: Payment = company.cardOnFile ? (draft.payment ?? 'account') : 'account';
  return {
    values: {poNumber, costCenter, payment},
    poProblem: problemWith(poNumberFor(company), poNumber),
  };
}
