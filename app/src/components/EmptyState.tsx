import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TINT, type Tone} from '../theme/tokens';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: {title: string; onPress: () => void};
  children?: ReactNode;
}

export function EmptyState({icon, tone = 'brand', title, message, action, children}: Props) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className={`mb-2 h-20 w-20 items-center justify-center rounded-3xl ${TINT[tone]}`}>
        <Icon name={icon} tone={tone} size={36} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="quiet" className="text-center">
        {message}
      </Text>
      {action && <Button className="mt-3 px-6" {...action} />}
      {children}
    </View>
  );
}
