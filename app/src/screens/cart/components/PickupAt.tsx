import type {ReactNode} from 'react';
import type {Quote} from '@supply/contract/checkout';
import {hoursToday} from '@supply/contract/store-hours';
import {formatStoreAddress, type Store} from '@supply/contract/stores';
import {RowGroup} from '../../../components/Card';
import {FieldError} from '../../../components/Field';
import {Row} from '../../../components/Row';
import {useIsOnline} from '../../../context/connectivity';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {fieldErrorsOf} from '../../../services/api-error';
import {useStore} from '../../../services/stores';
import {timeAtStore} from '../../../utils/time-at-store';
import type {CartQuote} from '../use-cart-quote';

function PromiseRow({store, quote, readyBy}: {store: Store; quote: Quote; readyBy: string}) {
  const when = timeAtStore(readyBy, store);
  return quote.needsApproval ? (
    <Row
      icon="hourglass-outline"
      tone="warning"
      title="The hour starts on approval"
      detail={`If ${quote.approverName} approves now, it is ready by ${when}.`}
    />
  ) : (
    <Row
      icon="time-outline"
      tone="good"
      title={`Ready by ${when}`}
      detail={hoursToday(store, new Date())}
    />
  );
}

/** The chosen store and, if it can fill the order, its promise. `children` are further rows. */
export function PickupAt({
  quoted: {cart, query},
  children,
}: {
  quoted: CartQuote;
  children?: ReactNode;
}) {
  const navigation = useAppNavigation();
  const store = useStore(cart.storeId).data;
  const isOnline = useIsOnline();
  const quote = isOnline && !query.isError ? query.data : undefined;
  return (
    <>
      <RowGroup>
        <Row
          icon="storefront-outline"
          title={store?.name ?? (cart.storeId ? 'My store' : 'Choose a store')}
          detail={store && formatStoreAddress(store)}
          onPress={() => navigation.navigate('StorePicker')}
        />
        {store && quote?.readyBy && quote.unavailable.length === 0 ? (
          <PromiseRow store={store} quote={quote} readyBy={quote.readyBy} />
        ) : null}
        {children}
      </RowGroup>
      <FieldError message={fieldErrorsOf(query.error).storeId} />
    </>
  );
}
