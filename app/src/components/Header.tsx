import type {NativeStackHeaderProps} from '@react-navigation/native-stack';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useUnreadCount} from '../services/notifications';
import {IconButton} from './Button';
import {CountBadge} from './CountBadge';
import {OfflineBanner} from './OfflineBanner';
import {Text} from './Text';

export function Header({navigation, route, options, back}: NativeStackHeaderProps) {
  const {top} = useSafeAreaInsets();
  const unread = useUnreadCount();
  return (
    <View className="bg-brand-fill" style={{paddingTop: top}}>
      <View className={`min-h-14 flex-row items-center pr-2 ${back ? 'pl-1' : 'pl-4'}`}>
        {back && (
          <IconButton icon="arrow-back" tone="on-fill" label="Back" onPress={navigation.goBack} />
        )}
        <Text
          role="heading"
          variant="header"
          tone="on-fill"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1">
          {options.title}
        </Text>
        {route.name !== 'Notifications' && (
          <View>
            <IconButton
              icon="notifications-outline"
              tone="on-fill"
              label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
              onPress={() => navigation.navigate('Notifications')}
            />
            <CountBadge count={unread} />
          </View>
        )}
      </View>
      <OfflineBanner />
    </View>
  );
}
