import {View} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';

interface Props {
  name: string;
  qty: number;
  availableQty: number;
}

/** One line of an order against what a store has of it. */
export function StockLine({name, qty, availableQty}: Props) {
  const isShort = availableQty < qty;
  const tone = isShort ? 'warning' : 'good';
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={isShort ? 'close-circle' : 'checkmark-circle'} tone={tone} size={16} />
      <Text variant="small" numberOfLines={isShort ? 2 : 1} className="flex-1">
        {name}
      </Text>
      <Text variant="strong" tone={tone}>
        Has {availableQty} of {qty}
      </Text>
    </View>
  );
}
