import {formatCents} from '@supply/contract/money';
import {Card} from '../Card';
import {Fact} from '../Fact';

/** `taxCents` is absent while the server has not estimated it. */
export function Totals({subtotalCents, taxCents}: {subtotalCents: number; taxCents?: number}) {
  const hasTax = taxCents !== undefined;
  return (
    <Card>
      <Fact label="Subtotal" value={formatCents(subtotalCents)} />
      <Fact label="Estimated tax" value={hasTax ? formatCents(taxCents) : 'At checkout'} />
      <Fact
        strong
        label={hasTax ? 'Total' : 'Total before tax'}
        value={formatCents(subtotalCents + (taxCents ?? 0))}
      />
    </Card>
  );
}
