import {useState} from 'react';
import {IconButton} from '../../../components/Button';
import {type KnownPrinter, useChangePrinter} from '../../../services/printers';
import {showToast} from '../../../utils/toasts';
import {PrinterForm} from './PrinterForm';

export function EditPrinter({printer}: {printer: KnownPrinter}) {
  const {id, nickname, location, shared} = printer;
  const [isOpen, setIsOpen] = useState(false);
  const change = useChangePrinter(id);
  const close = () => setIsOpen(false);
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
        onPress={() => setIsOpen(true)}
        className="bg-brand-tint"
      />
      <PrinterForm
        title="Edit printer"
        isOpen={isOpen}
        initial={{nickname, location, shared}}
        save={change}
        onSave={settings => change.mutate(settings, {onSuccess})}
        onClose={close}
      />
    </>
  );
}
