import {formatCents} from '@supply/contract/money';
import {RowGroup} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {themeChosen} from '../../features/appearance';
import {useAppDispatch, useAppSelector} from '../../features/store';
import {useProfile} from '../../services/profile';
import {SignOut} from './components/SignOut';

const THEMES = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function AccountScreen() {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.appearance.theme);
  const profile = useProfile();
  return (
    <Screen onRefresh={profile.refetch}>
      <Loaded query={profile}>
        {({user, company}) => (
          <RowGroup>
            <Row icon="person-outline" title={user.name} detail={user.email} />
            <Row icon="business-outline" title={company.name} detail={company.accountNumber} />
            <Row
              icon="wallet-outline"
              title="Spending limit"
              detail={formatCents(user.spendLimitCents)}
            />
          </RowGroup>
        )}
      </Loaded>
      <Segmented
        label="Theme"
        value={theme}
        options={THEMES}
        onChange={choice => dispatch(themeChosen(choice))}
      />
      <SignOut />
    </Screen>
  );
}
