import {useState} from 'react';
import {Button, IconButton} from '../../../components/Button';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {type KnownPrinter, useChangePrinter} from '../../../services/printers';
import {showToast} from '../../../utils/toasts';
import {PrinterForm} from './PrinterForm';
import {RemovePrinter} from './RemovePrinter';

export function EditPrinter({printer}: {printer: KnownPrinter}) {
  const navigation = useAppNavigation();
  const {id, nickname, location, shared} = printer;
  const [step, setStep] = useState<'editing' | 'removing'>();
  const change = useChangePrinter(id);
  const close = () => setStep(undefined);
  const onSuccess = () => {
    close();
    showToast('Printer saved');
  };
  return (
    <>
      <IconButton
        icon="create-outline"
        tone="brand"
        label={`Edit ${nickname}`}
        onPress={() => setStep('editing')}
        className="bg-brand-tint"
      />
      <PrinterForm
        title="Edit printer"
        isOpen={step !== undefined}
        initial={{nickname, location, shared}}
        save={change}
        onSave={settings => change.mutate(settings, {onSuccess})}
        onClose={close}>
        <Button
          small
          variant="danger"
          icon="trash-outline"
          title="Remove"
          label={`Remove ${nickname}`}
          onPress={() => setStep('removing')}
        />
        {step === 'removing' && (
          <RemovePrinter
            printer={printer}
            onClose={() => setStep('editing')}
            onRemoved={() => navigation.isFocused() && navigation.goBack()}
          />
        )}
      </PrinterForm>
    </>
  );
}
