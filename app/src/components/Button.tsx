import {ActivityIndicator} from 'react-native';
import {useColors} from '../context/theme';
import type {Token} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {surface: 'bg-brand-fill', tone: 'on-fill'},
  secondary: {surface: 'bg-brand-tint', tone: 'brand'},
  plain: {surface: '', tone: 'brand'},
  danger: {surface: 'bg-bad-tint', tone: 'bad'},
} as const;

interface Props {
  title: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  small?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** For screen readers, where the title alone does not say what it acts on. */
  label?: string;
  className?: string;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  small,
  disabled,
  busy,
  label,
  className = '',
}: Props) {
  const {surface, tone} = VARIANTS[variant];
  const colors = useColors();
  const size = small ? 'min-h-11 rounded-xl px-3' : 'min-h-[52px] rounded-2xl px-4';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 ${size} ${surface} ${className}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={small ? 18 : 20} />
      )}
      <Text variant={small ? 'strong' : 'title'} tone={tone} className="shrink text-center">
        {title}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Token;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
  className = '',
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-xl ${className}`}>
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}
