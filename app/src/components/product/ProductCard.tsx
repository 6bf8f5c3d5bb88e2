import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Product} from '@supply/contract/products';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {CARD} from '../Card';
import {FitChip} from '../printers/FitChip';
import {PickupChip} from '../stores/PickupChip';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {CartControl} from './CartControl';
import {Price} from './Price';
import {ProductImage} from './ProductImage';
import {StockChip} from './StockChip';

interface Props {
  product: Product;
  /** The card is a line of the cart. */
  inCart?: boolean;
  /** Leaves out the warehouse's stock, as in a pickup cart. Discontinued still shows. */
  hideStock?: boolean;
  /** More chips beside the stock. */
  chips?: ReactNode;
  /** In place of the price, and of Add or the cart's stepper. */
  price?: ReactNode;
  control?: ReactNode;
  onOpen?: () => void;
  children?: ReactNode;
}

/** A product wherever it is listed: search, cart, lists. */
export function ProductCard({
  product,
  inCart,
  hideStock,
  chips,
  price = <Price product={product} />,
  control = <CartControl product={product} />,
  onOpen,
  children,
}: Props) {
  const navigation = useAppNavigation();
  return (
    <View className={`${CARD} gap-2 p-3`}>
      <Touchable
        onPress={() => {
          onOpen?.();
          navigation.push('Product', {sku: product.sku});
        }}
        className="flex-row gap-3">
        <View className={product.discontinued ? 'opacity-40' : ''}>
          <ProductImage url={product.imageUrls[0]} />
        </View>
        <View className="flex-1 gap-1">
          <Text variant="strong" tone={product.discontinued ? 'quiet' : 'ink'} numberOfLines={3}>
            {product.name}
          </Text>
          <Text variant="caption" tone="quiet">
            SKU {product.sku}
          </Text>
          <View className="flex-row flex-wrap gap-1">
            {(!hideStock || product.discontinued) && <StockChip product={product} />}
            <PickupChip product={product} />
            <FitChip product={product} inCart={inCart} />
            {chips}
          </View>
        </View>
      </Touchable>
      {children}
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2 pl-1">
        {price}
        {control}
      </View>
    </View>
  );
}
