import {useState} from 'react';
import {View} from 'react-native';
import type {Notification, NotificationType} from '@supply/contract/notifications';
import {RetryBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {PagedScreen} from '../../components/ListScreen';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {useInbox, useMarkRead} from '../../services/notifications';
import {formatAge} from '../../utils/dates';
import {Toggles} from './components/Toggles';

const ICONS: Record<NotificationType, IconName> = {
  order_status: 'receipt-outline',
  shipment: 'cube-outline',
  approval_request: 'hourglass-outline',
  approval_result: 'checkmark-done-outline',
};

export function NotificationsScreen() {
  const navigation = useAppNavigation();
  const inbox = useInbox();
  const markRead = useMarkRead();
  const [isChoosing, setIsChoosing] = useState(false);
  const first = inbox.data?.pages[0];
  const open = ({id, read, orderId}: Notification) => {
    if (!read) {
      markRead.mutate([id]);
    }
    navigation.push('Order', {id: orderId});
  };
  return (
    <PagedScreen
      query={inbox}
      top={
        first && (
          <>
            <View className="flex-row flex-wrap justify-between gap-2">
              <Button
                small
                variant="secondary"
                icon="options-outline"
                title="Alerts"
                onPress={() => setIsChoosing(true)}
              />
              {first.unread > 0 && (
                <Button
                  small
                  variant="plain"
                  title="Mark all read"
                  onPress={() => markRead.mutate(undefined)}
                />
              )}
            </View>
            <RetryBanner error={markRead.error} />
            {isChoosing && <Toggles prefs={first.prefs} onClose={() => setIsChoosing(false)} />}
          </>
        )
      }
      keyOf={item => item.id}
      renderItem={item => (
        <RowGroup>
          <Row
            icon={ICONS[item.type]}
            tone={item.read ? 'quiet' : 'brand'}
            title={item.title}
            detail={item.body}
            onPress={() => open(item)}>
            <View className="mt-1 flex-row items-center gap-2">
              {!item.read && <Chip tone="brand" label="New" />}
              <Text variant="caption" tone="quiet">
                {formatAge(item.createdAt)}
              </Text>
            </View>
          </Row>
        </RowGroup>
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="Nothing yet"
          message="Approvals, pickups and deliveries show here as they happen."
        />
      }
    />
  );
}
