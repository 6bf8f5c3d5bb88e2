import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivity';
import {useNow} from '../../../hooks/use-now';
import {formatAge} from '../../../utils/dates';

/** The age of the oldest data on a screen. */
export function Freshness({queries}: {queries: {dataUpdatedAt: number}[]}) {
  const isOnline = useIsOnline();
  useNow();
  const times = queries.map(query => query.dataUpdatedAt).filter(time => time > 0);
  return times.length > 0 ? (
    <View className="-mb-1 flex-row items-center justify-center gap-1">
      <Icon name={isOnline ? 'time-outline' : 'cloud-offline-outline'} size={14} />
      <Text variant="caption" tone="quiet" className="shrink">
        {`${isOnline ? 'Updated' : 'Saved on this device'} ${formatAge(Math.min(...times))}`}
      </Text>
    </View>
  ) : null;
}
