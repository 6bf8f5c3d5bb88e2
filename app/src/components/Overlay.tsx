import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable} from 'react-native';
import {ThemeScope} from '../context/theme';

interface Props {
  title: string;
  onClose: () => void;
  /** Places the content, such as `justify-end`. */
  className: string;
  children: ReactNode;
}

/**
 * The dimmed layer under a sheet or dialog. A tap on it, Escape or Android's back closes it. Never nest
 * two or swap one for another in one render: iOS can leave the first one up, swallowing taps.
 */
export function Overlay({title, onClose, className, children}: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <ThemeScope className="flex-1">
        <KeyboardAvoidingView
          behavior="padding"
          className={`flex-1 items-center bg-scrim ${className}`}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          {children}
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
