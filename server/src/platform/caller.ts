import type {Company, User} from '@supply/contract/profile';

/** The signed-in user, read from the database on each request. */
export interface Caller extends Pick<
  User,
  'id' | 'name' | 'email' | 'companyId' | 'role' | 'spendLimitCents' | 'approverId'
> {
  sessionId: string;
  approverName: string | null;
  company: Pick<Company, 'requiresPO' | 'costCenters' | 'cardOnFile' | 'taxExempt' | 'timeZone'>;
}

/** Store staff, or the operator, who may act for any store. */
export interface Staff {
  storeId: string | null;
}
