import {useState} from 'react';
import {View} from 'react-native';
import type {CounterOrder} from '@supply/contract/counter';
import {Button} from '../../../components/Button';
import {FilterChip} from '../../../components/Chip';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';

interface Props {
  order: CounterOrder;
  onConfirm: (skus: string[]) => void;
  onClose: () => void;
}

export function CannotFillSheet({order, onConfirm, onClose}: Props) {
  const [short, setShort] = useState<string[]>([]);
  const toggle = (sku: string) =>
    setShort(short.includes(sku) ? short.filter(each => each !== sku) : [...short, sku]);
  const confirm = () => {
    onClose();
    onConfirm(short);
  };
  return (
    <Sheet
      title="Which items are short?"
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          title={`Cancel ${order.number}`}
          disabled={short.length === 0}
          onPress={confirm}
        />
      }>
      <Text tone="quiet">
        The whole order is cancelled, and the store's stock of these items is set to 0.
      </Text>
      <View className="items-start">
        {order.lines.map(({sku, qty, name}) => (
          <FilterChip
            key={sku}
            label={`${qty} × ${name}`}
            selected={short.includes(sku)}
            onPress={() => toggle(sku)}
          />
        ))}
      </View>
    </Sheet>
  );
}
