import {type FoundCartridge, nameOfPrinter} from '@supply/contract/printers';
import {countOf} from '@supply/contract/words';
import {Icon} from '../../../components/Icon';
import {ProductCard} from '../../../components/product/ProductCard';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {listOf} from '../wording';
import {MakerChip} from './MakerChip';

export function CartridgeCard({product, isOriginal, printers, printerCount}: FoundCartridge) {
  const navigation = useAppNavigation();
  const unnamed = printerCount - printers.length;
  const names = [...printers.map(nameOfPrinter), ...(unnamed ? [countOf(unnamed, 'other')] : [])];
  return (
    <ProductCard
      product={product}
      chips={isOriginal !== null && <MakerChip isOriginal={isOriginal} />}>
      {printerCount === 0 ? (
        <Text variant="small" tone="quiet" className="px-1">
          The catalog lists no printers for it.
        </Text>
      ) : (
        <Touchable
          onPress={() => navigation.push('Models', {sku: product.sku})}
          className="min-h-11 flex-row items-center gap-2 rounded-xl bg-raised px-3 py-2">
          <Icon name="print-outline" size={18} />
          <Text variant="small" className="flex-1">
            Fits {listOf(names)}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
      )}
    </ProductCard>
  );
}
