import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {TINT, type Tone} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A status, always in words. */
export function Chip({label, tone = 'quiet', icon}: {label: string; tone?: Tone; icon?: IconName}) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-lg px-2 py-1 ${TINT[tone]}`}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface FilterProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Shows a cross, and reads as "Remove …". */
  removable?: boolean;
}

export function FilterChip({label, onPress, selected, icon, removable}: FilterProps) {
  const isOn = selected || removable;
  const tone = isOn ? 'on-fill' : 'ink';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? `Remove ${label}` : undefined}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center">
      <View
        className={`flex-row items-center gap-1.5 rounded-3xl border px-3.5 py-2 ${isOn ? 'border-brand-fill bg-brand-fill' : 'border-line bg-card'}`}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="strong" tone={tone} className="shrink">
          {label}
        </Text>
        {removable && <Icon name="close" tone={tone} size={16} />}
      </View>
    </Touchable>
  );
}

/** A line of filter chips that scrolls sideways to the screen's edges. */
export function ChipRow({children}: {children: ReactNode}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4">
      {children}
    </ScrollView>
  );
}
