import {formatCents} from '@supply/contract/money';
import {formatPlace, type Profile} from '@supply/contract/profile';
import {canApprove} from '@supply/contract/roles';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {useBalance} from '../../../services/billing';
import {useSpend} from '../../../services/spend';
import {formatDay} from '../../../utils/calendar-days';
import {approvalRule} from '../wording';

/** The answers that people come for, each over the screen that explains it. */
export function AccountRows(profile: Profile) {
  const {user, company, addresses, approver} = profile;
  const navigation = useAppNavigation();
  const month = useSpend(user.role, 'month').data;
  const balance = useBalance(canApprove(user)).data;
  const shipTo = addresses.find(address => address.id === user.defaultShipToId);
  return (
    <RowGroup>
      <Row
        icon="shield-checkmark-outline"
        title="My buying rules"
        detail={
          approvalRule(profile) + (approver ? '' : ` · Limit ${formatCents(user.spendLimitCents)}`)
        }
        onPress={() => navigation.navigate('BuyingRules')}
      />
      <Row
        icon="bar-chart-outline"
        title="Spend"
        detail={month && `${formatCents(month.totalCents)} in ${formatDay(month.to, 'MMMM')}`}
        onPress={() => navigation.navigate('Spend')}
      />
      <Row
        icon="card-outline"
        title="Billing"
        detail={
          canApprove(user) && balance
            ? `${formatCents(balance.openBalanceCents)} open balance`
            : (company.terms ?? 'Terms and payment methods')
        }
        onPress={() => navigation.navigate('Billing')}
      />
      <Row
        icon="location-outline"
        title="Default ship-to"
        detail={shipTo ? `${shipTo.label} · ${formatPlace(shipTo)}` : 'Choose an address'}
        onPress={() => navigation.navigate('Addresses')}
      />
    </RowGroup>
  );
}
