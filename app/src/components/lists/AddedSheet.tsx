import {countOf} from '@supply/contract/words';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import type {Addition} from '../../services/cart';
import {Button} from '../Button';
import {RowGroup} from '../Card';
import {ProductImage} from '../product/ProductImage';
import {Row} from '../Row';
import {Section} from '../Section';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

/** What a list or an earlier order put in the cart, and what it could not. */
export function AddedSheet({added, skipped, onClose}: Addition & {onClose: () => void}) {
  const navigation = useAppNavigation();
  const viewCart = () => {
    onClose();
    navigation.navigate('CartTab', {screen: 'Cart', pop: true});
  };
  return (
    <Sheet
      title={added > 0 ? `${countOf(added, 'item')} added to your cart` : 'Nothing was added'}
      onClose={onClose}
      footer={added > 0 && <Button icon="cart-outline" title="View cart" onPress={viewCart} />}>
      {added > 0 && (
        <Text tone="quiet" className="pl-1">
          Your cart shows today's prices and stock.
        </Text>
      )}
      {skipped.length > 0 && (
        <Section title="Skipped">
          <RowGroup>
            {skipped.map(({product: {sku, name, imageUrls, replacedBy}, reason}) => (
              <Row
                key={sku}
                leading={<ProductImage url={imageUrls[0]} size="line" />}
                title={name}
                detail={replacedBy ? `${reason} · Replaced by ${replacedBy}` : reason}
                onPress={() => {
                  onClose();
                  navigation.push('Product', {sku});
                }}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
