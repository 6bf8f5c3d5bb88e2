import type {Ref} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {MAX_QUERY_LENGTH} from '@supply/contract/limits';
import {useColors} from '../context/theme';
import {IconButton} from './Button';
import {Icon} from './Icon';

export const SEARCH_BOX =
  'min-h-12 flex-row items-center gap-2 rounded-2xl border border-line bg-card pl-3';

interface Props extends TextInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchBar({label, className = '', ...input}: Props) {
  return (
    <View className={`${SEARCH_BOX} web:focus-within:border-brand ${className}`}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().quiet}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...input}
        className="min-w-0 flex-1 py-3 text-[1rem] text-ink web:outline-none"
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
