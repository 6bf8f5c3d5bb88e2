import {View} from 'react-native';
import type {Supply} from '@supply/contract/supplies';
import {Banner} from '../../../components/Banner';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {CartControl} from '../../../components/product/CartControl';
import {Price} from '../../../components/product/Price';
import {StockChip} from '../../../components/product/StockChip';
import {PickupChip} from '../../../components/stores/PickupChip';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {type KnownPrinter, pickFor} from '../../../services/printers';
import {describeSupply, formatCostPerPage} from '../wording';
import {ColorMark} from './ColorMark';
import {MakerChip} from './MakerChip';

const MARK_SIZE = 28;

interface Props {
  supply: Supply;
  compatibleSkus: string[];
  saved?: KnownPrinter;
}

export function SupplyRow({supply, compatibleSkus, saved}: Props) {
  const navigation = useAppNavigation();
  const {product, colors, costPerPageCents, replacement} = supply;
  const open = (sku: string) => navigation.push('Product', {sku});
  const replacementFits = !!replacement && compatibleSkus.includes(replacement.sku);
  return (
    <View className="gap-2 p-3">
      <Touchable onPress={() => open(product.sku)} className="flex-row gap-3">
        {colors.length > 0 ? (
          <ColorMark colors={colors} size={MARK_SIZE} />
        ) : (
          <Icon name="cube-outline" size={MARK_SIZE} />
        )}
        <View className="flex-1 gap-1">
          <Text variant="strong" tone={product.discontinued ? 'quiet' : 'ink'} numberOfLines={3}>
            {product.name}
          </Text>
          <Text variant="small" tone="quiet">
            {describeSupply(supply)}
          </Text>
          <View className="flex-row flex-wrap gap-1">
            <MakerChip isOriginal={supply.isOriginal} />
            <StockChip product={product} />
            <PickupChip product={product} />
            {supply.isLowestCost && (
              <Chip tone="brand" icon="trending-down" label="Lowest cost per page" />
            )}
            {saved?.lastOrder?.skus.includes(product.sku) && (
              <Chip tone="brand" icon="time-outline" label="Last ordered" />
            )}
          </View>
        </View>
      </Touchable>
      {replacement && (
        <Banner
          tone={replacementFits ? 'brand' : 'warning'}
          message={`Replaced by ${replacement.name}${replacementFits ? '' : ', which is not listed for this printer'}.`}
          action={{title: 'See the replacement', onPress: () => open(replacement.sku)}}
        />
      )}
      {!product.discontinued && (
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2 pl-10">
          <View className="shrink">
            <Price product={product} />
            {costPerPageCents !== null && (
              <Text variant="caption" tone="quiet">
                {formatCostPerPage(costPerPageCents)}
              </Text>
            )}
          </View>
          <CartControl product={product} onAdd={() => pickFor(saved?.id, product)} />
        </View>
      )}
    </View>
  );
}
