import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {useColors} from '../context/theme';
import {TINT, type Token, type Tone} from '../theme/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration: the control around it carries the label. */
export function Icon({
  name,
  tone = 'quiet',
  size = 20,
}: {
  name: IconName;
  tone?: Token;
  size?: number;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}

export function IconTile({name, tone = 'brand'}: {name: IconName; tone?: Tone}) {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-xl ${TINT[tone]}`}>
      <Icon name={name} tone={tone} />
    </View>
  );
}
