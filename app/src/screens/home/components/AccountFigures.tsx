import {useEffect} from 'react';
import {formatCents} from '@supply/contract/money';
import type {Profile} from '@supply/contract/profile';
import {canApprove, type Role} from '@supply/contract/roles';
import {StatCard, StatCards} from '../../../components/StatCard';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {saveAccountCopies} from '../../../services/account-copies';
import {useBalance} from '../../../services/billing';
import {useProfile} from '../../../services/profile';
import {useSpend} from '../../../services/spend';
import {formatDay} from '../../../utils/calendar-days';

const WHOSE_ORDERS: Record<Role, string> = {
  buyer: 'Your orders',
  approver: 'Team orders',
  admin: 'Company orders',
};

const amountOf = (cents?: number) => (cents === undefined ? '…' : formatCents(cents));

function MonthCard({role}: {role: Role}) {
  const navigation = useAppNavigation();
  const {data, isFetchedAfterMount, dataUpdatedAt} = useSpend(role, 'month');
  // After each refresh of this figure, so that the rest never holds up Home.
  useEffect(() => {
    const unmounted = new AbortController();
    if (isFetchedAfterMount) {
      void saveAccountCopies(role, unmounted.signal);
    }
    return () => unmounted.abort();
  }, [role, isFetchedAfterMount, dataUpdatedAt]);
  return (
    <StatCard
      label={data ? `${formatDay(data.to, 'MMMM')} spend` : 'Spend this month'}
      value={amountOf(data?.totalCents)}
      note={{label: WHOSE_ORDERS[role], value: data?.orderCount.toLocaleString('en-US')}}
      onPress={() => navigation.navigate('Spend')}
    />
  );
}

function BalanceCard() {
  const navigation = useAppNavigation();
  const {data} = useBalance();
  return (
    <StatCard
      label="Open balance"
      value={amountOf(data?.openBalanceCents)}
      note={
        data?.overdueCents === 0
          ? {label: 'Nothing overdue'}
          : {label: 'Overdue', value: amountOf(data?.overdueCents), tone: data && 'bad'}
      }
      onPress={() => navigation.navigate('Billing')}
    />
  );
}

function LimitCard({user, approver}: Profile) {
  const navigation = useAppNavigation();
  return (
    <StatCard
      label="Order limit"
      value={formatCents(user.spendLimitCents)}
      note={approver ? {label: 'Approver', value: approver.name} : {label: 'No approval needed'}}
      onPress={() => navigation.navigate('BuyingRules')}
    />
  );
}

export function AccountFigures() {
  const profile = useProfile().data;
  return (
    profile && (
      <StatCards>
        <MonthCard role={profile.user.role} />
        {canApprove(profile.user) ? <BalanceCard /> : <LimitCard {...profile} />}
      </StatCards>
    )
  );
}
