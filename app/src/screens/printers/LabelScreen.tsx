import {nameOfPrinter} from '@supply/contract/printers';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QrCode} from '../../components/QrCode';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {PRINT_ACTION, printLabel} from '../../device/print-label';
import type {ScreenProps} from '../../navigation/params';
import {type KnownPrinter, useSavedPrinter} from '../../services/printers';
import {showToast} from '../../utils/toasts';
import {LoadedPrinter} from './components/LoadedPrinter';

function Label({
  printer: {id, nickname, location, model},
  url,
}: {
  printer: KnownPrinter;
  url: string;
}) {
  const lines = [nameOfPrinter(model), location, 'Scan to order ink or toner'].filter(Boolean);
  const print = () =>
    void printLabel({savedPrinterId: id, url, title: nickname, lines}).catch(() =>
      showToast('The label could not be opened for printing.', 'bad'),
    );
  return (
    <>
      <Card className="py-6">
        <QrCode value={url} label={`QR code of ${nickname}`} size={220} />
        <Text variant="heading" className="text-center">
          {nickname}
        </Text>
        <Text tone="quiet" className="text-center">
          {lines.join('\n')}
        </Text>
      </Card>
      <Button icon="print-outline" title={PRINT_ACTION} onPress={print} />
      <Text variant="small" tone="quiet" className="px-1">
        It prints at 4 × 2 inches. Stick it on the printer: anyone in your company can scan it, with
        this app or their camera, to see the cartridges that fit.
      </Text>
    </>
  );
}

export function LabelScreen({route}: ScreenProps<'PrinterLabel'>) {
  return (
    <Screen>
      <LoadedPrinter {...useSavedPrinter(route.params.id)}>
        {printer =>
          printer.labelUrl ? (
            <Label printer={printer} url={printer.labelUrl} />
          ) : (
            <EmptyState
              icon="qr-code-outline"
              title="Only shared printers have a label"
              message="An approver or admin can share a printer with the company."
            />
          )
        }
      </LoadedPrinter>
    </Screen>
  );
}
