import {RowGroup} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {MyPrinters} from '../../components/printers/MyPrinters';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Segmented} from '../../components/Segmented';
import {themeChosen} from '../../features/appearance';
import {useAppDispatch, useAppSelector} from '../../features/store';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {refreshAccount} from '../../services/account-copies';
import {useProfile} from '../../services/profile';
import {AccountRows} from './components/AccountRows';
import {Freshness} from './components/Freshness';
import {Help} from './components/Help';
import {ProfileHeader} from './components/ProfileHeader';
import {SignOut} from './components/SignOut';

const THEMES = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function AccountScreen() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.appearance.theme);
  const query = useProfile();
  return (
    <Screen onRefresh={refreshAccount}>
      <Loaded query={query}>
        {profile => (
          <>
            <ProfileHeader {...profile} />
            <AccountRows {...profile} />
            <Freshness queries={[query]} />
          </>
        )}
      </Loaded>
      <MyPrinters />
      <Section title="More">
        <RowGroup>
          <Row icon="list-outline" title="Lists" onPress={() => navigation.navigate('Lists')} />
          <Row
            icon="notifications-outline"
            title="Notifications"
            onPress={() => navigation.navigate('Notifications')}
          />
          <Row
            icon="phone-portrait-outline"
            title="Signed-in devices"
            onPress={() => navigation.navigate('Devices')}
          />
        </RowGroup>
      </Section>
      {query.data && <Help {...query.data} />}
      <Section title="Theme">
        <Segmented
          label="Theme"
          value={theme}
          options={THEMES}
          onChange={choice => dispatch(themeChosen(choice))}
        />
      </Section>
      <SignOut />
    </Screen>
  );
}
