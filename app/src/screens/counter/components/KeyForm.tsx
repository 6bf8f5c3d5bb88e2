import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {Screen} from '../../../components/Screen';

/** Takes the key alone or the whole link that holds it. */
const keyIn = (typed: string) => /[\w-]+$/.exec(typed.trim())?.[0];

export function KeyForm({error, onKey}: {error?: string; onKey: (key: string) => void}) {
  const [typed, setTyped] = useState('');
  const key = keyIn(typed);
  const open = () => key && onKey(key);
  return (
    <Screen>
      <Card>
        <Field
          label="Store key"
          hint="The program's operator issues one for each store."
          error={error}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={open}
          secureTextEntry
        />
        <Button title="Open the counter" disabled={!key} onPress={open} />
      </Card>
    </Screen>
  );
}
