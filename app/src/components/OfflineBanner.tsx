import {View} from 'react-native';
import {useIsOnline} from '../context/connectivity';
import {Icon} from './Icon';
import {Text} from './Text';

export function OfflineBanner() {
  return useIsOnline() ? null : (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center gap-2 bg-warning-tint px-4 py-2">
      <Icon name="cloud-offline-outline" tone="warning" size={18} />
      <Text variant="caption" tone="warning" className="flex-1">
        You are offline. Your changes will sync later.
      </Text>
    </View>
  );
}
