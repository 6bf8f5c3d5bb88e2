import {CATEGORY_SEPARATOR, type ProductDetail} from '@supply/contract/products';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useAppNavigation} from '../../../navigation/use-app-navigation';

export function ProductFacts({product}: {product: ProductDetail}) {
  const navigation = useAppNavigation();
  const category = product.categoryPath.join(CATEGORY_SEPARATOR);
  return (
    <Section title="Details">
      <Card>
        {!!product.description && <Text>{product.description}</Text>}
        <Fact label="Unit of measure" value={product.uom} />
        <Fact label="SKU" value={product.sku} />
        {!!product.partNumber && <Fact label="Part number" value={product.partNumber} />}
        {!!product.upc && <Fact label="Barcode" value={product.upc} />}
        <Button
          small
          variant="secondary"
          title={`More in ${product.categoryPath.at(-1)}`}
          onPress={() => navigation.push('Shop', {category})}
        />
      </Card>
    </Section>
  );
}
