import type {Company} from '@supply/contract/profile';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';

export function PaymentMethods({terms, cardOnFile}: Company) {
  return (
    <RowGroup>
      <Row
        icon="document-text-outline"
        title="Account billing"
        detail={terms ? `Terms: ${terms}` : 'Invoiced to your company'}
      />
      <Row
        icon="card-outline"
        tone={cardOnFile ? 'brand' : 'quiet'}
        title={cardOnFile ? 'Card on file' : 'No card on file'}
        detail={
          cardOnFile?.replace(/\W*(\d{4})$/, ' ending in $1') ??
          'Your account representative can add one.'
        }
      />
    </RowGroup>
  );
}
