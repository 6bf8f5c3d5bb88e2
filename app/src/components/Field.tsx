import type {Ref} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {useColors} from '../context/theme';
import {Text} from './Text';

export function FieldError({message}: {message?: string}) {
  return message ? (
    <Text role="alert" aria-live="polite" variant="small" tone="bad">
      {message}
    </Text>
  ) : null;
}

interface Props extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function Field({label, error, hint, className = '', ...input}: Props) {
  const colors = useColors();
  const border = error ? 'border-bad' : 'border-edge focus:border-brand';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="strong">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.edge}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...input}
        className={`rounded-xl border bg-card px-3 py-3 text-[1rem] text-ink web:outline-brand ${border} ${input.multiline ? 'min-h-24' : 'min-h-12'}`}
      />
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}
