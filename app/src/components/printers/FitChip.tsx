import type {Product} from '@supply/contract/products';
import {useSavedPrinters} from '../../services/printers';
import {Chip} from '../Chip';

interface Props {
  product: Product;
  inCart?: boolean;
}

function SupplyFit({product, inCart}: Props) {
  const printers = useSavedPrinters().data;
  const [first, ...others] =
    printers?.filter(({model}) => model.compatibleSkus.includes(product.sku)) ?? [];
  if (first) {
    const more = others.length > 1 ? `${others.length} more` : others[0]?.nickname;
    const label = `Fits ${first.nickname}${more ? ` and ${more}` : ''}`;
    return <Chip tone="brand" icon="print-outline" label={label} />;
  }
  if (!inCart || !printers) {
    return null;
  }
  return printers.length > 0 ? (
    <Chip tone="warning" icon="warning-outline" label="Listed for none of your printers" />
  ) : (
    <Chip icon="print-outline" label="No saved printer to check the fit" />
  );
}

/** Which of the user's or the company's printers a supply fits. In the cart, also that it fits none. */
export function FitChip(props: Props) {
  return props.product.isInkToner ? <SupplyFit {...props} /> : null;
}
