import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {nameOfPrinter, type PrinterDetail} from '@supply/contract/printers';
import {MAX_PRINTER_TEXT_LENGTH, type PrinterSettings} from '@supply/contract/saved-printers';
import {countOf} from '@supply/contract/words';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/params';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {usePrinter, useSavePrinter} from '../../services/printers';
import {showToast} from '../../utils/toasts';
import {PrinterForm} from './components/PrinterForm';
import {Supplies} from './components/Supplies';

function SavePrinter({model}: {model: PrinterDetail}) {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  // Chosen here, so that saving again after a lost reply makes no second printer.
  const [id] = useState(() => uuid());
  const save = useSavePrinter();
  const onSave = (settings: PrinterSettings) =>
    save.mutate(
      {...settings, id, printerId: model.id},
      {
        onSuccess() {
          setIsOpen(false);
          showToast(settings.shared ? 'Shared with the company' : 'Saved to My printers');
          navigation.replace('SavedPrinter', {id});
        },
      },
    );
  const nickname = model.model.slice(0, MAX_PRINTER_TEXT_LENGTH);
  return (
    <>
      <Button
        small
        variant="secondary"
        icon="bookmark-outline"
        title="Save"
        label="Save to My printers"
        onPress={() => setIsOpen(true)}
      />
      <PrinterForm
        title="Save to My printers"
        isOpen={isOpen}
        initial={{nickname, location: '', shared: false}}
        save={save}
        onSave={onSave}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function PrinterScreen({route: {params}}: ScreenProps<'Printer'>) {
  const query = usePrinter(params.id);
  return (
    <Screen shopping onRefresh={query.refetch}>
      <Loaded query={query}>
        {model => (
          <>
            <RowGroup>
              <Row
                icon="print-outline"
                title={nameOfPrinter(model)}
                detail={countOf(model.compatibleSkus.length, 'supply fits', 'supplies fit')}
                trailing={<SavePrinter model={model} />}
              />
            </RowGroup>
            {!!params.typed && (
              <Banner
                tone="warning"
                message={`You typed “${params.typed}”. Check the part number against your old cartridge.`}
              />
            )}
            <Supplies model={model} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
