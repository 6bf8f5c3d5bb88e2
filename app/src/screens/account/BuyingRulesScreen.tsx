import type {Profile} from '@supply/contract/profile';
import {countOf} from '@supply/contract/words';
import {RowGroup} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useProfile} from '../../services/profile';
import {ApprovalRule} from './components/ApprovalRule';
import {DefaultCostCenter} from './components/DefaultCostCenter';
import {Freshness} from './components/Freshness';
import {ROLES} from './wording';

const COST_CENTERS_NAMED = 6;

function listed(names: string[]) {
  const others = names.length - COST_CENTERS_NAMED;
  return names.slice(0, COST_CENTERS_NAMED).join(', ') + (others > 0 ? ` and ${others} more` : '');
}

function CheckoutRules(profile: Profile) {
  const {requiresPO, costCenters, taxExempt} = profile.company;
  const hasCostCenters = costCenters.length > 0;
  return (
    <RowGroup>
      <Row
        icon="document-text-outline"
        tone={requiresPO ? 'warning' : 'brand'}
        title={requiresPO ? 'A PO number is required' : 'A PO number is optional'}
        detail={requiresPO ? 'Every order needs one.' : 'Add one if your records need it.'}
      />
      <Row
        icon="calculator-outline"
        tone={taxExempt ? 'good' : 'brand'}
        title={taxExempt ? 'Tax exempt' : 'Sales tax applies'}
        detail={
          taxExempt
            ? 'No sales tax is added to your orders.'
            : 'At the rate where the order is delivered or picked up.'
        }
      />
      <Row
        icon="pricetags-outline"
        title={hasCostCenters ? countOf(costCenters.length, 'cost center') : 'No cost centers'}
        detail={hasCostCenters ? listed(costCenters) : 'Your company does not use them.'}
      />
      {hasCostCenters && <DefaultCostCenter {...profile} />}
    </RowGroup>
  );
}

export function BuyingRulesScreen() {
  const query = useProfile();
  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>
        {profile => (
          <>
            <Freshness queries={[query]} />
            <ApprovalRule {...profile} />
            <Section title="At checkout">
              <CheckoutRules {...profile} />
            </Section>
            <Section title="Your role">
              <RowGroup>
                <Row
                  icon="person-outline"
                  title={ROLES[profile.user.role].name}
                  detail={ROLES[profile.user.role].powers}
                />
              </RowGroup>
            </Section>
            <Text variant="small" tone="quiet" className="px-1">
              Roles, limits and approvers are set by your account administrator in the program's
              back office.
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
