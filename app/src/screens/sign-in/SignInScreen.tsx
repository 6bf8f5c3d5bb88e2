import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../features/store';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';
import {LinkStep} from './components/LinkStep';
import {useLinkToken} from './use-link-token';

export function SignInScreen() {
  const {top, bottom} = useSafeAreaInsets();
  const hasExpired = useAppSelector(state => state.session.status === 'expired');
  const [sentTo, setSentTo] = useState<string>();
  const [token, dropToken] = useLinkToken();
  return (
    <View className="flex-1 bg-brand-fill" style={{paddingTop: top}}>
      <ScrollView
        key={sentTo}
        keyboardShouldPersistTaps="handled"
        className="bg-page"
        contentContainerStyle={{paddingBottom: bottom}}>
        <View className="items-center gap-2 bg-brand-fill px-6 pb-16 pt-10">
          <View className="mb-1 h-16 w-16 items-center justify-center rounded-3xl bg-on-fill">
            <Icon name="cube" tone="brand-fill" size={34} />
          </View>
          <Text variant="header" tone="on-fill">
            Supply
          </Text>
          <Text tone="on-fill" className="text-center">
            Order, approve and pick up within the hour.
          </Text>
        </View>
        <View className="-mt-10 gap-4 px-4 pb-6">
          {hasExpired && (
            <Banner
              tone="warning"
              title="Your session has ended"
              message="Sign in again. Your cart is kept."
            />
          )}
          {token ? (
            <LinkStep token={token} onBack={dropToken} />
          ) : sentTo ? (
            <CodeStep email={sentTo} onBack={() => setSentTo(undefined)} />
          ) : (
            <EmailStep onSent={setSentTo} />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
