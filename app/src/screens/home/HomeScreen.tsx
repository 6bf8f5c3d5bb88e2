import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {MyPrinters} from '../../components/printers/MyPrinters';
import {ScanButton} from '../../components/product/ScanButton';
import {Screen} from '../../components/Screen';
import {SEARCH_BOX} from '../../components/SearchBar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {useProfile} from '../../services/profile';
import {queryClient} from '../../services/query-client';
import {syncNow} from '../../sync/sync';
import {AccountFigures} from './components/AccountFigures';
import {ApprovalsCard} from './components/ApprovalsCard';
import {HomeLists} from './components/HomeLists';
import {OpenPickups} from './components/OpenPickups';
import {RecentOrders} from './components/RecentOrders';

const refresh = () => Promise.all([queryClient.invalidateQueries(), syncNow()]);

export function HomeScreen() {
  const navigation = useAppNavigation();
  const profile = useProfile().data;
  return (
    <Screen onRefresh={refresh}>
      <View className="min-h-12 pl-1">
        <Text variant="heading">{profile ? `Hello, ${profile.user.name}` : 'Hello'}</Text>
        <Text variant="small" tone="quiet">
          {profile?.company.name}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Touchable
          onPress={() =>
            navigation.navigate('ShopTab', {
              screen: 'Shop',
              pop: true,
              params: {focus: String(Date.now())},
            })
          }
          className={`${SEARCH_BOX} flex-1`}>
          <Icon name="search-outline" />
          <Text tone="quiet" className="shrink">
            Search products
          </Text>
        </Touchable>
        <ScanButton />
      </View>
      <OpenPickups />
      <ApprovalsCard />
      <AccountFigures />
      <MyPrinters />
      <RecentOrders />
      <HomeLists />
    </Screen>
  );
}
