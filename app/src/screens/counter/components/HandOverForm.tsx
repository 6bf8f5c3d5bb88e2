import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';

interface Props {
  busy: boolean;
  error?: string;
  onCode: (code: string) => void;
}

/** A handheld scanner types the code and presses Enter. */
export function HandOverForm({busy, error, onCode}: Props) {
  const [code, setCode] = useState('');
  const send = () => code.trim() && onCode(code);
  return (
    <>
      <Field
        label="Pickup code"
        hint="Type it, or scan the customer's pass."
        error={error}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={send}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus
      />
      <Button small title="Hand over" disabled={!code.trim()} busy={busy} onPress={send} />
    </>
  );
}
