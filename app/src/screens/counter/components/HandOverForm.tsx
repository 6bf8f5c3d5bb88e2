import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {Camera} from '../../../device/camera';

interface Props {
  busy: boolean;
  error?: string;
  onCode: (code: string) => void;
}

/** A handheld scanner types the code and presses Enter; a tablet uses its camera. */
export function HandOverForm({busy, error, onCode}: Props) {
  const [code, setCode] = useState('');
  const [camera, setCamera] = useState<'off' | 'on' | 'failed'>('off');
  const send = () => code.trim() && onCode(code);
  const onCodes = ([scanned]: string[]) => {
    if (scanned) {
      setCamera('off');
      setCode(scanned);
      onCode(scanned);
    }
  };
  return (
    <>
      {camera === 'on' && (
        <View className="h-56 overflow-hidden rounded-xl bg-raised">
          <Camera onCodes={onCodes} onFailure={() => setCamera('failed')} />
        </View>
      )}
      <Field
        label="Pickup code"
        hint={
          camera === 'failed'
            ? 'The camera is not available. Type the code.'
            : "Type it, or scan the customer's pass."
        }
        error={error}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={send}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus
      />
      <View className="flex-row gap-2">
        <Button
          small
          variant="secondary"
          icon="camera-outline"
          title={camera === 'on' ? 'Stop' : 'Scan'}
          onPress={() => setCamera(camera === 'on' ? 'off' : 'on')}
          className="grow"
        />
        <Button
          small
          title="Hand over"
          disabled={!code.trim()}
          busy={busy}
          onPress={send}
          className="grow-[3]"
        />
      </View>
    </>
  );
}
