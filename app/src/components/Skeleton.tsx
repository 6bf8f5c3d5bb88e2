import {View} from 'react-native';
import {CARD} from './Card';

export function Skeleton({rows = 4}: {rows?: number}) {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({length: rows}, (_unused, index) => (
        <View key={index} className={`${CARD} flex-row items-center gap-3 p-4`}>
          <View className="h-12 w-12 rounded-xl bg-raised" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-4/5 rounded bg-raised" />
            <View className="h-3 w-2/5 rounded bg-raised" />
          </View>
        </View>
      ))}
    </View>
  );
}
