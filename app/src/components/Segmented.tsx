import {View} from 'react-native';
import {useRoom} from '../hooks/use-room';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
  label: string;
  value: Value;
  options: readonly {value: Value; label: string; icon?: IconName}[];
  onChange: (value: Value) => void;
}

/** One choice among two or three. */
export function Segmented<Value extends string>({label, value, options, onChange}: Props<Value>) {
  const {isCramped} = useRoom();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`gap-1 rounded-2xl border border-line bg-card p-1 ${isCramped ? '' : 'flex-row'}`}>
      {options.map(option => {
        const isOn = option.value === value;
        const tone = isOn ? 'on-fill' : 'quiet';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChange(option.value)}
            className={`min-h-11 ${isCramped ? '' : 'flex-1'} flex-row items-center justify-center gap-1.5 rounded-xl px-2 ${isOn ? 'bg-brand-fill' : ''}`}>
            {option.icon && <Icon name={option.icon} tone={tone} size={18} />}
            <Text variant="strong" tone={tone} className="shrink text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
