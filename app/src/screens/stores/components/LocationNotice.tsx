import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {openSettings} from '../../../device/permissions';
import type {Position} from '../use-position';

const NOTICES = {
  locating: 'Finding your location. It stays on this phone.',
  denied: 'Location is off. Search by ZIP or postal code.',
  unavailable: 'We could not find you. Search by ZIP or postal code.',
};

export function LocationNotice({status}: {status: Position['status']}) {
  return status === 'found' ? null : (
    <View className="flex-row items-center gap-2 pl-1">
      <Text aria-live="polite" variant="small" tone="quiet" className="flex-1">
        {NOTICES[status]}
      </Text>
      {status === 'denied' && (
        <Button
          small
          variant="plain"
          title="Settings"
          label="Location settings"
          className="-my-2"
          onPress={() => openSettings('location')}
        />
      )}
    </View>
  );
}
