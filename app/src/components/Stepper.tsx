import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_QTY} from '@supply/contract/limits';
import {IconButton} from './Button';

interface Props {
  value: number;
  onChange: (value: number) => void;
  /** What is being counted, for screen readers. */
  name: string;
  /** Lets the minus button go from 1 to 0. */
  removable?: boolean;
}

export function Stepper({value, onChange, name, removable}: Props) {
  // A typed number counts at once. An emptied field or a 0 waits, so that retyping removes nothing.
  const [unfinished, setUnfinished] = useState<string>();
  const type = (text: string) => {
    const digits = text.replace(/\D/g, '');
    setUnfinished(Number(digits) > 0 ? undefined : digits);
    if (Number(digits) > 0) {
      onChange(Math.min(Number(digits), MAX_QTY));
    }
  };
  const finish = () => {
    if (unfinished && removable) {
      onChange(0);
    }
    setUnfinished(undefined);
  };
  const step = (by: number) => {
    setUnfinished(undefined);
    onChange(value + by);
  };
  const removes = removable && value === 1;
  return (
    <View className="flex-row items-center rounded-full bg-brand-tint">
      <IconButton
        icon={removes ? 'trash-outline' : 'remove'}
        tone="brand"
        label={`${removes ? 'Remove' : 'Fewer of'} ${name}`}
        disabled={value <= 1 && !removable}
        onPress={() => step(-1)}
      />
      <TextInput
        aria-label={`Quantity of ${name}`}
        value={unfinished ?? String(value)}
        onChangeText={type}
        onBlur={finish}
        inputMode="numeric"
        maxLength={String(MAX_QTY).length}
        maxFontSizeMultiplier={1.4}
        selectTextOnFocus
        className="h-11 w-11 p-0 text-center text-[16px] font-bold text-ink"
      />
      <IconButton
        icon="add"
        tone="brand"
        label={`More of ${name}`}
        disabled={value >= MAX_QTY}
        onPress={() => step(1)}
      />
    </View>
  );
}
