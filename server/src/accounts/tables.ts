import type {Generated} from 'kysely';
import type {Place} from '@supply/contract/profile';
import type {Role} from '@supply/contract/roles';

declare module '../platform/database/db' {
  interface Tables {
    companies: {
      /** The account number. */
      id: string;
      name: string;
      requiresPo: boolean;
      costCenters: string[];
      terms: string | null;
      creditLimitCents: number | null;
      cardOnFile: string | null;
      taxExempt: boolean;
      timeZone: string;
      repName: string | null;
      repEmail: string | null;
      repPhone: string | null;
      retired: Generated<boolean>;
    };
    addresses: Place & {id: Generated<string>; companyId: string; retired: Generated<boolean>};
    users: {
      id: Generated<string>;
      email: string;
      name: string;
      companyId: string;
      role: Role;
      spendLimitCents: number;
      approverId: string | null;
      defaultShipToId: string;
      /** The user's own choices, which imports leave alone. */
      chosenShipToId: string | null;
      chosenCostCenter: string | null;
      active: boolean;
    };
    invoices: {
      companyId: string;
      number: string;
      issued: string;
      due: string;
      amountCents: number;
      paidCents: number;
      orderNumber: string | null;
    };
  }
}
