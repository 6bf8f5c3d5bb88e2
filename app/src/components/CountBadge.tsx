import {View} from 'react-native';
import {Text} from './Text';

/** Sits on the corner of an icon, whose label should include the count. */
export function CountBadge({count}: {count: number}) {
  return count > 0 ? (
    <View
      aria-hidden
      className="pointer-events-none absolute right-0.5 top-0 min-w-[18px] items-center rounded-full bg-bad-fill px-1 py-px">
      <Text variant="badge" tone="on-fill" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  ) : null;
}
