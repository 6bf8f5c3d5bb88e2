import {View} from 'react-native';
import {useRoom} from '../../hooks/use-room';
import {Icon} from '../Icon';
import {Text} from '../Text';

interface Props {
  name: string;
  qty: number;
  availableQty: number;
}

/** One line of an order against what a store has of it. */
export function StockLine({name, qty, availableQty}: Props) {
  const {isCramped} = useRoom();
  const isShort = availableQty < qty;
  const tone = isShort ? 'warning' : 'good';
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Icon name={isShort ? 'close-circle' : 'checkmark-circle'} tone={tone} size={16} />
      <Text
        variant="small"
        numberOfLines={isShort ? 2 : 1}
        className={`flex-1 ${isCramped ? 'min-w-[80%]' : ''}`}>
        {name}
      </Text>
      <Text variant="strong" tone={tone}>
        Has {availableQty} of {qty}
      </Text>
    </View>
  );
}
