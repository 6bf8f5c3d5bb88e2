import {useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Text} from '../../components/Text';
import {readCounterKey, saveCounterKey} from '../../device/counter-page';
import {KeyForm} from './components/KeyForm';
import {OrderQueue} from './components/OrderQueue';

export default function CounterPage() {
  const [key, setKey] = useState(readCounterKey);
  const [isLocking, setIsLocking] = useState(false);
  const changeKey = (next: string | null) => {
    saveCounterKey(next);
    setKey(next);
  };
  return (
    <View className="flex-1">
      <View className="min-h-14 flex-row items-center bg-brand-fill pl-4 pr-2">
        <Text role="heading" variant="header" tone="on-fill" className="flex-1">
          Pickup counter
        </Text>
        {!!key && (
          <IconButton
            icon="lock-closed-outline"
            tone="on-fill"
            label="Forget the key"
            onPress={() => setIsLocking(true)}
          />
        )}
      </View>
      {key ? (
        <OrderQueue key={key} storeKey={key} onNewKey={changeKey} />
      ) : (
        <KeyForm onKey={changeKey} />
      )}
      {isLocking && (
        <Dialog
          title="Forget the key?"
          message="This browser will need the store's key again."
          confirm="Yes, forget it"
          keep="Keep it"
          onConfirm={() => changeKey(null)}
          onClose={() => setIsLocking(false)}
        />
      )}
    </View>
  );
}
