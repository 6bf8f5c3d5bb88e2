import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {MAX_POSTAL_LENGTH} from '@supply/contract/stores';
import {IconButton} from '../../../components/Button';
import {FieldError} from '../../../components/Field';
import {SearchBar} from '../../../components/SearchBar';
import {messageOf} from '../../../services/api-error';
import type {useOrigin} from '../use-origin';

/** A whole ZIP, ZIP+4 or Canadian code is searched without waiting for the return key. */
const WHOLE_CODE = /^(\d{5}([ -]?\d{4})?|[a-z]\d[a-z][ -]?\d[a-z]\d)$/i;

export function OriginSearch({searchFor, searchError, locateAgain}: ReturnType<typeof useOrigin>) {
  const [typed, setTyped] = useState('');
  const type = (text: string) => {
    setTyped(text);
    const code = text.trim();
    if (code === '' || WHOLE_CODE.test(code)) {
      searchFor(code || undefined);
    }
  };
  const locate = () => {
    Keyboard.dismiss();
    type('');
    locateAgain();
  };
  return (
    <View className="gap-1 pb-1">
      <View className="flex-row items-center gap-2">
        <SearchBar
          className="flex-1"
          label="ZIP or postal code"
          value={typed}
          onChangeText={type}
          onSubmitEditing={() => searchFor(typed.trim() || undefined)}
          maxLength={MAX_POSTAL_LENGTH}
          autoCapitalize="characters"
          autoComplete="postal-code"
          keyboardType="numbers-and-punctuation"
        />
        <IconButton
          icon="locate"
          tone="brand"
          label="Use my location"
          className="bg-brand-tint"
          onPress={locate}
        />
      </View>
      <FieldError message={searchError ? messageOf(searchError) : undefined} />
    </View>
  );
}
