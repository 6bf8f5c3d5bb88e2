import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useRoom} from '../hooks/use-room';
import type {Tone} from '../theme/tokens';
import {Icon, type IconName, IconTile} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** A figure, a chip or, on a row without `onPress`, a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes the row one choice among several. */
  selected?: boolean;
  children?: ReactNode;
}

const LAYOUT = 'min-h-14 flex-row flex-wrap items-center gap-3 px-4 py-3';

export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  disabled,
  selected,
  children,
}: Props) {
  const {isCramped} = useRoom();
  const content = (
    <>
      {leading ?? (icon && !isCramped && <IconTile name={icon} tone={tone} />)}
      <View className={`flex-1 gap-0.5 ${isCramped && trailing ? 'min-w-full' : ''}`}>
        <Text variant="title">{title}</Text>
        {!!detail && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View className={LAYOUT}>{content}</View>;
  }
  const isChoice = selected !== undefined;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={LAYOUT}>
      {content}
      {isChoice ? (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={selected ? 'brand' : 'edge'}
          size={24}
        />
      ) : (
        <Icon name="chevron-forward" size={18} />
      )}
    </Touchable>
  );
}
