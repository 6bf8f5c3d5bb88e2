import {useState} from 'react';
import type {Role} from '@supply/contract/roles';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {refreshAccount} from '../../services/account-copies';
import {useProfile} from '../../services/profile';
import {type Period, useSpend, useTopItems} from '../../services/spend';
import {Freshness} from './components/Freshness';
import {Breakdowns} from './spend/Breakdowns';
import {Headline, SideFigures} from './spend/Figures';
import {MonthlyChart} from './spend/MonthlyChart';
import {PeriodChips} from './spend/PeriodChips';
import {TopItems} from './spend/TopItems';
import {ROLES} from './wording';

function SpendFor({role}: {role: Role}) {
  const [period, setPeriod] = useState<Period>('month');
  const query = useSpend(role, period);
  const topItems = useTopItems(role, period);
  const lastYear = useSpend(role, 'last12');
  // A named period is drawn within the last twelve months, which give it something to compare with.
  const charted = typeof period === 'string' ? lastYear : query;
  return (
    <Screen
      shopping
      onRefresh={refreshAccount}
      top={<PeriodChips period={period} today={lastYear.data?.to} onChange={setPeriod} />}>
      <Freshness queries={[query, charted, topItems]} />
      <Loaded query={query}>
        {spend => (
          <>
            <Headline spend={spend} scope={ROLES[role].spendScope} />
            <SideFigures spend={spend} />
            <MonthlyChart
              key={spend.from + spend.to}
              spend={charted.data ?? spend}
              period={spend}
            />
            {spend.orderCount > 0 && (
              <>
                <Breakdowns spend={spend} />
                <TopItems query={topItems} range={spend} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function SpendScreen() {
  const profile = useProfile();
  return profile.data ? (
    <SpendFor role={profile.data.user.role} />
  ) : (
    <Screen>
      <Loaded query={profile} />
    </Screen>
  );
}
