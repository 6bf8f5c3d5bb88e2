import {View} from 'react-native';
import {Text} from './Text';

export interface Step {
  title: string;
  detail?: string;
  /** Not reached yet. */
  isAhead?: boolean;
}

export function Timeline({steps}: {steps: Step[]}) {
  return (
    <View>
      {steps.map(({title, detail, isAhead}, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} className="flex-row gap-3">
            <View className="items-center pt-1">
              <View
                className={`h-3 w-3 rounded-full ${isAhead ? 'border-2 border-edge' : 'bg-brand'}`}
              />
              {!isLast && <View className="mt-1 w-0.5 flex-1 bg-line" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
              <Text variant="strong" tone={isAhead ? 'quiet' : 'ink'}>
                {title}
              </Text>
              {!!detail && (
                <Text variant="small" tone="quiet">
                  {detail}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
