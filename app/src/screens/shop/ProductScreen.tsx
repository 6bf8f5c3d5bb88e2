import {View} from 'react-native';
import {Card} from '../../components/Card';
import {AddToList} from '../../components/lists/AddToList';
import {FitChip} from '../../components/printers/FitChip';
import {FittingPrinters} from '../../components/printers/FittingPrinters';
import {PickupAvailability} from '../../components/stores/PickupAvailability';
import {Loaded} from '../../components/Loaded';
import {Price} from '../../components/product/Price';
import {ProductImage} from '../../components/product/ProductImage';
import {StockChip} from '../../components/product/StockChip';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/params';
import {useProduct} from '../../services/catalog';
import {AddToCartBar} from './components/AddToCartBar';

export function ProductScreen({route}: ScreenProps<'Product'>) {
  const query = useProduct(route.params.sku);
  return (
    <Screen shopping footer={query.data && <AddToCartBar product={query.data} />}>
      <Loaded query={query}>
        {product => (
          <>
            <Card>
              <View className="self-center">
                <ProductImage url={product.imageUrls[0]} size="detail" />
              </View>
              <Text role="heading" variant="heading">
                {product.name}
              </Text>
              <Text variant="caption" tone="quiet">
                SKU {product.sku}
              </Text>
              <Price large product={product} />
              <StockChip product={product} />
              <FitChip product={product} />
              {!!product.description && <Text tone="quiet">{product.description}</Text>}
            </Card>
            <PickupAvailability product={product} />
            <AddToList product={product} />
            <FittingPrinters product={product} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
