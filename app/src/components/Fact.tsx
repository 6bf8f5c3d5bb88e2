import {View} from 'react-native';
import {Text} from './Text';

/** A label and its value on one line, which wraps when either is long. */
export function Fact({label, value, strong}: {label: string; value: string; strong?: boolean}) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text variant={strong ? 'title' : 'small'} tone={strong ? 'ink' : 'quiet'}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'strong'} className="shrink">
        {value}
      </Text>
    </View>
  );
}
