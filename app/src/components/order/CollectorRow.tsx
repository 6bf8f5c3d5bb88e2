import {useState} from 'react';
import {problemWith} from '@supply/contract/fields';
import {type Collector, collector} from '@supply/contract/orders';
import {RetryBanner} from '../Banner';
import {Button} from '../Button';
import {Field} from '../Field';
import {Row} from '../Row';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

interface Props {
  value: Collector | null | undefined;
  /** The sheet stays open, with what was typed, if this rejects. */
  onChange: (value: Collector | null) => unknown;
}

export function CollectorRow({value, onChange}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState(value ?? {name: '', email: ''});
  const [hasTried, setHasTried] = useState(false);
  const [saving, setSaving] = useState<{isBusy?: boolean; error?: unknown}>({});
  const problemIn = (field: keyof Collector) =>
    hasTried ? problemWith(collector.shape[field], typed[field]) : undefined;

  async function save(next: Collector | null) {
    setSaving({isBusy: true});
    try {
      await onChange(next);
      setSaving({});
      setIsOpen(false);
    } catch (error) {
      setSaving({error});
    }
  }
  const saveTyped = () => {
    const {data} = collector.safeParse(typed);
    setHasTried(true);
    if (data) {
      void save(data);
    }
  };

  return (
    <>
      <Row
        icon="person-outline"
        title={value ? `${value.name} collects` : 'You collect'}
        detail={value ? value.email : 'Or name someone else'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Who collects?"
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <Button title="Save" busy={saving.isBusy} onPress={saveTyped} />
              {value && (
                <Button
                  variant="plain"
                  title="I will collect it myself"
                  disabled={saving.isBusy}
                  onPress={() => void save(null)}
                />
              )}
            </>
          }>
          <Text tone="quiet">They get the pickup pass by e-mail once the order is ready.</Text>
          <Field
            label="Name"
            value={typed.name}
            onChangeText={name => setTyped({...typed, name})}
            error={problemIn('name')}
            autoCapitalize="words"
          />
          <Field
            label="E-mail"
            value={typed.email}
            onChangeText={email => setTyped({...typed, email})}
            error={problemIn('email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <RetryBanner error={saving.error} />
        </Sheet>
      )}
    </>
  );
}
