import {ScrollView, View} from 'react-native';
import {Button} from './Button';
import {Overlay} from './Overlay';
import {Text} from './Text';

interface Props {
  title: string;
  message: string;
  confirm: string;
  keep: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. Open while it is mounted. */
export function Dialog({title, message, confirm, keep, onConfirm, onClose}: Props) {
  return (
    <Overlay title={title} onClose={onClose} className="justify-center px-6">
      <View className="max-h-[88%] w-full max-w-sm overflow-hidden rounded-3xl border border-line bg-card">
        <ScrollView contentContainerClassName="gap-3 p-5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="quiet">{message}</Text>
          <Button
            title={confirm}
            variant="danger"
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
          <Button title={keep} variant="secondary" onPress={onClose} />
        </ScrollView>
      </View>
    </Overlay>
  );
}
