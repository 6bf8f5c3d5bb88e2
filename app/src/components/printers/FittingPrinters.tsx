import {nameOfPrinter} from '@supply/contract/printers';
import type {Product} from '@supply/contract/products';
import {useIsOnline} from '../../context/connectivity';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {useModelSearch} from '../../services/printers';
import {Banner} from '../Banner';
import {RowGroup} from '../Card';
import {Loaded} from '../Loaded';
import {Row} from '../Row';
import {Section} from '../Section';
import {Skeleton} from '../Skeleton';

const SHOWN = 5;

function PrintersOf({sku}: {sku: string}) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useModelSearch({sku});
  const {items = [], total = 0} = query.data?.pages[0] ?? {};
  if (!isOnline && !query.data) {
    return null;
  }
  const seeAll = {title: `See all ${total}`, onPress: () => navigation.push('Models', {sku})};
  return (
    <Section title="Fits these printers" action={total > SHOWN ? seeAll : undefined}>
      <Loaded query={query} skeleton={<Skeleton rows={1} />}>
        {() =>
          total === 0 ? (
            <Banner
              tone="quiet"
              message="The catalog lists no printers for this item. Check its number against your old one."
            />
          ) : (
            <RowGroup>
              {items.slice(0, SHOWN).map(printer => (
                <Row
                  key={printer.id}
                  icon="print-outline"
                  title={nameOfPrinter(printer)}
                  onPress={() => navigation.push('Printer', {id: printer.id})}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}

export function FittingPrinters({product: {isInkToner, sku}}: {product: Product}) {
  return isInkToner ? <PrintersOf key={sku} sku={sku} /> : null;
}
