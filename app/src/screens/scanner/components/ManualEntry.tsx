import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {problemWith} from '@supply/contract/fields';
import {MAX_CODE_LENGTH, scannedCode} from '@supply/contract/scan';
import {Button} from '../../../components/Button';
import {Field, FieldError} from '../../../components/Field';
import {useIsOnline} from '../../../context/connectivity';

interface Props {
  code: string;
  onChange: (code: string) => void;
  onSubmit: (code: string) => void;
  busy: boolean;
}

export function ManualEntry({code, onChange, onSubmit, busy}: Props) {
  const isOnline = useIsOnline();
  const [problem, setProblem] = useState<string>();
  const submit = () => {
    const found = problemWith(scannedCode, code);
    setProblem(found);
    if (!found && isOnline) {
      Keyboard.dismiss();
      onSubmit(code.trim());
    }
  };
  return (
    <>
      <View className="flex-row items-end gap-2">
        <Field
          label="SKU or barcode number"
          value={code}
          onChangeText={text => {
            setProblem(undefined);
            onChange(text);
          }}
          onSubmitEditing={submit}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_CODE_LENGTH}
          className="flex-1"
        />
        <Button title="Look up" busy={busy} disabled={!isOnline} onPress={submit} />
      </View>
      <FieldError message={problem} />
    </>
  );
}
