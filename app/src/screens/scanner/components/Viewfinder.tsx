import {ScrollView, View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {paddingFor} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {Camera, type CameraProps} from '../../../device/camera';
import {openSettings} from '../../../device/permissions';
import {useCameraAccess} from '../use-camera-access';

const CORNERS = [
  'left-0 top-0 border-l-4 border-t-4',
  'right-0 top-0 border-r-4 border-t-4',
  'bottom-0 left-0 border-b-4 border-l-4',
  'bottom-0 right-0 border-b-4 border-r-4',
];

/** Dims the picture around a window. Taps go through, to focus the camera. */
function Aim({hint}: {hint: string}) {
  return (
    <View className="pointer-events-none flex-1">
      <View className="grow items-center justify-end bg-scrim p-4">
        <View className="rounded-2xl bg-on-paper px-4 py-2">
          <Text variant="strong" tone="on-fill" className="text-center">
            {hint}
          </Text>
        </View>
      </View>
      <View className="h-56 shrink flex-row">
        <View className="flex-1 bg-scrim" />
        <View className="w-3/4">
          {CORNERS.map(corner => (
            <View key={corner} className={`absolute h-9 w-9 border-brand-fill ${corner}`} />
          ))}
        </View>
        <View className="flex-1 bg-scrim" />
      </View>
      <View className="grow bg-scrim p-9" />
    </View>
  );
}

interface Props extends Pick<CameraProps, 'onCodes'> {
  isOn: boolean;
  hint: string;
}

export function Viewfinder({isOn, hint, onCodes}: Props) {
  const {access, fail, retry} = useCameraAccess();
  if (access === 'refused' || access === 'failed') {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={paddingFor(true)}>
        <EmptyState
          icon="videocam-off-outline"
          title={access === 'refused' ? 'No camera access' : 'The camera did not start'}
          message="Type the code below, or check that Supply may use a camera."
          action={{title: 'Open settings', onPress: () => openSettings('camera')}}>
          <Button variant="plain" title="Try the camera again" onPress={retry} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View className="flex-1 overflow-hidden bg-on-paper">
      {access === 'granted' && isOn && <Camera onCodes={onCodes} onFailure={fail} />}
      <Aim hint={hint} />
    </View>
  );
}
