import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from './Button';
import {Text} from './Text';

interface Props {
  title: string;
  action?: {title: string; label?: string; onPress: () => void};
  children: ReactNode;
}

export function Section({title, action, children}: Props) {
  return (
    <View className="gap-2">
      <View className={`flex-row items-center justify-between pl-1 ${action ? '-my-2' : 'pt-1'}`}>
        <Text role="heading" variant="label" tone="quiet" className="shrink">
          {title}
        </Text>
        {action && <Button small variant="plain" {...action} />}
      </View>
      {children}
    </View>
  );
}
