import {useState} from 'react';
import {Keyboard} from 'react-native';
import {type FoundPrinter, nameOfPrinter} from '@supply/contract/printers';
import {countOf} from '@supply/contract/words';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useAppNavigation} from '../../../navigation/use-app-navigation';

/** A model that is only near what was typed opens after the user confirms it. */
export function ModelRows({printers, typed}: {printers: FoundPrinter[]; typed: string}) {
  const navigation = useAppNavigation();
  const [near, setNear] = useState<FoundPrinter>();
  const close = () => setNear(undefined);
  const choose = (printer: FoundPrinter) => {
    Keyboard.dismiss();
    if (printer.match === 'near') {
      setNear(printer);
    } else {
      navigation.push('Printer', {id: printer.id});
    }
  };
  return (
    <>
      <RowGroup>
        {printers.map(printer => (
          <Row
            key={printer.id}
            icon="print-outline"
            tone={printer.match === 'near' ? 'warning' : 'brand'}
            title={nameOfPrinter(printer)}
            detail={countOf(printer.compatibleSkus.length, 'supply', 'supplies')}
            onPress={() => choose(printer)}>
            {printer.match === 'near' && <Chip tone="warning" label="Not an exact match" />}
          </Row>
        ))}
      </RowGroup>
      {near && (
        <Sheet
          title="Is this your printer?"
          onClose={close}
          footer={
            <>
              <Button
                title="Yes, show its cartridges"
                onPress={() => {
                  close();
                  navigation.push('Printer', {id: near.id, typed});
                }}
              />
              <Button variant="secondary" title="No, keep looking" onPress={close} />
            </>
          }>
          <RowGroup>
            <Row icon="print-outline" tone="warning" title={nameOfPrinter(near)} />
          </RowGroup>
          <Text tone="quiet" className="px-1">
            “{typed}” is not listed as you typed it. Models with similar names usually share
            cartridges, but not always.
          </Text>
        </Sheet>
      )}
    </>
  );
}
