import {useState} from 'react';
import type {Company} from '@supply/contract/profile';
import {canApprove} from '@supply/contract/roles';
import {EmptyState} from '../../components/EmptyState';
import {PagedScreen} from '../../components/ListScreen';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Segmented} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {refreshAccount} from '../../services/account-copies';
import {INVOICE_VIEWS, type InvoiceView, useBalance, useInvoices} from '../../services/billing';
import {useProfile} from '../../services/profile';
import {BalanceFigures} from './components/BalanceFigures';
import {Freshness} from './components/Freshness';
import {InvoiceRow} from './components/InvoiceRow';
import {PaymentMethods} from './components/PaymentMethods';

const VIEWS: Record<InvoiceView, {label: string; whenEmpty: string}> = {
  unpaid: {label: 'Unpaid', whenEmpty: 'New invoices appear here when the program issues them.'},
  overdue: {label: 'Overdue', whenEmpty: 'No invoice is past its due date.'},
  paid: {label: 'Paid', whenEmpty: 'Invoices move here once they are paid in full.'},
};

function CompanyBilling({company}: {company: Company}) {
  const [view, setView] = useState<InvoiceView>('unpaid');
  const balance = useBalance();
  const invoices = useInvoices(view);
  return (
    <PagedScreen
      query={{...invoices, refetch: refreshAccount}}
      before={
        <>
          <Freshness queries={[balance, invoices]} />
          <Loaded query={balance}>
            {data => <BalanceFigures balance={data} terms={company.terms} />}
          </Loaded>
          <PaymentMethods {...company} />
          <Section title="Invoices">
            <Segmented
              label="Invoices"
              value={view}
              options={INVOICE_VIEWS.map(value => ({value, label: VIEWS[value].label}))}
              onChange={setView}
            />
          </Section>
        </>
      }
      keyOf={invoice => invoice.number}
      renderItem={invoice => <InvoiceRow invoice={invoice} />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={`No ${view} invoices`}
          message={VIEWS[view].whenEmpty}
        />
      }
    />
  );
}

export function BillingScreen() {
  const query = useProfile();
  return query.data && canApprove(query.data.user) ? (
    <CompanyBilling company={query.data.company} />
  ) : (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>
        {({company}) => (
          <>
            <Freshness queries={[query]} />
            <Section title="Ways to pay">
              <PaymentMethods {...company} />
            </Section>
            <Text variant="small" tone="quiet" className="px-1">
              Your company's approvers and administrators see its balance and invoices.
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
