import {Pressable, type PressableProps} from 'react-native';

/** Anything that can be tapped: a button to assistive tools, dimmed while pressed. */
export function Touchable({className = '', disabled, ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
    />
  );
}
