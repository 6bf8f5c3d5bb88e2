import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {ProductDetail} from '@supply/contract/products';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {AddToList} from '../../components/lists/AddToList';
import {Loaded} from '../../components/Loaded';
import {FitChip} from '../../components/printers/FitChip';
import {FittingPrinters} from '../../components/printers/FittingPrinters';
import {Price} from '../../components/product/Price';
import {ProductCard} from '../../components/product/ProductCard';
import {StockChip} from '../../components/product/StockChip';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {PickupAvailability} from '../../components/stores/PickupAvailability';
import {PickupChip} from '../../components/stores/PickupChip';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/params';
import {ApiError} from '../../services/api-error';
import {useProduct} from '../../services/catalog';
import {AddToCartBar} from './components/AddToCartBar';
import {Gallery} from './components/Gallery';
import {ProductFacts} from './components/ProductFacts';
import {ShippingAvailability} from './components/ShippingAvailability';

function Summary({product}: {product: ProductDetail}) {
  const savedCents = product.listPriceCents - product.priceCents;
  return (
    <Card>
      {!product.discontinued && <Gallery urls={product.imageUrls} />}
      <View className="gap-1">
        <Text variant="label" tone="quiet">
          {product.brand}
        </Text>
        <Text role="heading" variant="heading">
          {product.name}
        </Text>
      </View>
      {!product.discontinued && <Price large product={product} />}
      <View className="flex-row flex-wrap gap-1">
        <StockChip product={product} />
        <PickupChip product={product} />
        {savedCents > 0 && !product.discontinued && (
          <Chip tone="brand" label={`Contract price, saves ${formatCents(savedCents)}`} />
        )}
        <FitChip product={product} />
      </View>
    </Card>
  );
}

function Replacement({product: {replacement}}: {product: ProductDetail}) {
  return replacement ? (
    <Section title="Replaced by">
      <ProductCard product={replacement} />
    </Section>
  ) : (
    <Banner
      tone="warning"
      message="This is no longer sold and has no replacement. Try its category, below."
    />
  );
}

export function ProductScreen({navigation, route}: ScreenProps<'Product'>) {
  const query = useProduct(route.params.sku);
  if (query.error instanceof ApiError && query.error.status === 404) {
    return (
      <Screen>
        <EmptyState
          icon="cube-outline"
          title="Product not found"
          message={`The catalog has no SKU ${route.params.sku}.`}
          action={{title: 'Search the catalog', onPress: () => navigation.replace('Shop')}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      shopping
      onRefresh={query.refetch}
      footer={query.data && !query.data.discontinued && <AddToCartBar product={query.data} />}>
      <Loaded query={query}>
        {product => (
          <>
            <Summary product={product} />
            {product.discontinued ? (
              <Replacement product={product} />
            ) : (
              <>
                <AddToList product={product} />
                <Section title="Availability">
                  <ShippingAvailability product={product} />
                  <PickupAvailability product={product} />
                </Section>
              </>
            )}
            <ProductFacts product={product} />
            <FittingPrinters product={product} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
