import {useState} from 'react';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {lastOrderedFor} from '../../components/printers/reorder';
import {describePrinter, ReorderButton} from '../../components/printers/SavedPrinterRow';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/params';
import {type KnownPrinter, useSavedPrinter} from '../../services/printers';
import {formatDate} from '../../utils/dates';
import {EditPrinter} from './components/EditPrinter';
import {LoadedPrinter} from './components/LoadedPrinter';
import {RemovePrinter} from './components/RemovePrinter';
import {Supplies} from './components/Supplies';

const lastPartsOf = (printer: KnownPrinter) =>
  lastOrderedFor(printer)
    .map(({product}) => product.partNumber ?? product.name)
    .join(', ');

export function SavedPrinterScreen({navigation, route}: ScreenProps<'SavedPrinter'>) {
  const found = useSavedPrinter(route.params.id);
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <Screen shopping onRefresh={found.query.refetch}>
      <LoadedPrinter {...found}>
        {printer => (
          <>
            <RowGroup>
              <Row
                icon={printer.shared ? 'business-outline' : 'print-outline'}
                title={printer.nickname}
                detail={describePrinter(printer)}
                trailing={printer.canEdit && <EditPrinter key={printer.id} printer={printer} />}
              />
              {printer.lastOrder && (
                <Row
                  title="Last ordered"
                  detail={`${formatDate(printer.lastOrder.at)} · ${lastPartsOf(printer)}`}
                  trailing={<ReorderButton printer={printer} />}
                />
              )}
              {printer.shared && (
                <Row
                  icon="qr-code-outline"
                  title="QR label"
                  detail="Shared with the company"
                  onPress={() => navigation.push('PrinterLabel', {id: printer.id})}
                />
              )}
            </RowGroup>
            <Supplies model={printer.model} saved={printer} />
            {printer.canEdit && (
              <Button
                variant="danger"
                icon="trash-outline"
                title="Remove this printer"
                onPress={() => setIsRemoving(true)}
              />
            )}
            {isRemoving && (
              <RemovePrinter
                printer={printer}
                onClose={() => setIsRemoving(false)}
                onRemoved={() => navigation.isFocused() && navigation.goBack()}
              />
            )}
          </>
        )}
      </LoadedPrinter>
    </Screen>
  );
}
