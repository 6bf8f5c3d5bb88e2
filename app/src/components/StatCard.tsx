import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useRoom} from '../hooks/use-room';
import type {Tone} from '../theme/tokens';
import {CARD} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DIGIT_WIDTH = 12;
const MIN_DIGITS = 9;
const PADDING = 26;

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  /** The split footer: a word on the left and its value on the right. */
  note: {label: string; value?: string; tone?: Tone};
  onPress?: () => void;
}

/** One figure. Put two in `StatCards`. */
export function StatCard({label, value, tone, note, onPress}: Props) {
  const {fontScale, width} = useRoom();
  // A figure that would not fit beside its partner takes a line of its own.
  const needed = Math.max(value.length, MIN_DIGITS) * DIGIT_WIDTH * fontScale + PADDING;
  const frame = {
    className: `${CARD} flex-1 gap-0.5 px-3 pb-2.5 pt-3`,
    style: {minWidth: Math.min(needed, width * 0.8)},
  };
  const content = (
    <>
      <View className="flex-row items-center gap-1">
        <Text variant="caption" tone="quiet" className="flex-1">
          {label}
        </Text>
        {onPress && <Icon name="chevron-forward" size={14} />}
      </View>
      <Text variant="heading" tone={tone} className="grow">
        {value}
      </Text>
      <View className="mt-1.5 flex-row flex-wrap justify-between gap-x-2 border-t border-line pt-2">
        <Text variant="caption" tone="quiet" className="shrink">
          {note.label}
        </Text>
        {!!note.value && (
          <Text variant="caption" tone={note.tone} numberOfLines={1} className="shrink">
            {note.value}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable {...frame} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...frame} accessible>
      {content}
    </View>
  );
}

export function StatCards({children}: {children: ReactNode}) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
