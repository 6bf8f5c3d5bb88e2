import type {ProductDetail} from '@supply/contract/products';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';

const FEW = 20;

export function ShippingAvailability({product: {shippableQty}}: {product: ProductDetail}) {
  const canShip = shippableQty > 0;
  const stock =
    shippableQty > FEW ? 'In stock' : canShip ? `Only ${shippableQty} left` : 'Sold out';
  return (
    <RowGroup>
      <Row
        icon="cube-outline"
        tone={canShip ? 'good' : 'warning'}
        title={canShip ? 'Ships to your address' : 'Not available to ship'}
        detail={`${stock} at the warehouse`}
      />
    </RowGroup>
  );
}
