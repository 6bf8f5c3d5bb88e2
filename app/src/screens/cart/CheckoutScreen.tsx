import {useState} from 'react';
import type {Quote} from '@supply/contract/checkout';
import {formatCents} from '@supply/contract/money';
import type {Profile} from '@supply/contract/profile';
import {RetryBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {CollectorRow} from '../../components/order/CollectorRow';
import {OrderLines} from '../../components/order/OrderLines';
import {Totals} from '../../components/order/Totals';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Skeleton} from '../../components/Skeleton';
import {SyncFailure} from '../../components/SyncFailure';
import {Text} from '../../components/Text';
import {useIsOnline} from '../../context/connectivity';
import {draftChanged} from '../../features/checkout';
import {useAppDispatch, useAppSelector} from '../../features/store';
import {useRoom} from '../../hooks/use-room';
import {codeOf, fieldErrorsOf, isRefusal} from '../../services/api-error';
import {useProfile} from '../../services/profile';
import {useMyStore} from '../../services/stores';
import {timeAtStore} from '../../utils/time-at-store';
import {changesSince, type Seen} from './changes';
import {Billing} from './components/Billing';
import {Notes} from './components/Notes';
import {PickupAt} from './components/PickupAt';
import {ShipTo} from './components/ShipTo';
import {Shortages} from './components/Shortages';
import {Unconfirmed} from './components/Unconfirmed';
import {useBilling} from './use-billing';
import {useCartQuote} from './use-cart-quote';
import {usePlaceOrder} from './use-place-order';

function CheckoutForm({profile}: {profile: Profile}) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const store = useMyStore();
  const {isCramped} = useRoom();
  const isUnconfirmed = useAppSelector(state => state.checkout.unconfirmed !== null);
  const collector = useAppSelector(state => state.checkout.draft.collector);
  const quoted = useCartQuote({allowPart: true});
  const {cart, isPickup, shipTo, request, leftInCart, query, quote} = quoted;
  const {values, poProblem} = useBilling(profile);
  const {place, error, isPending} = usePlaceOrder();
  const [seen, setSeen] = useState<Seen>({lines: cart.lines});

  if (request.lines.length === 0 && !isUnconfirmed) {
    return (
      <Screen>
        <EmptyState
          icon="cart-outline"
          title="Your cart is empty"
          message="If you ordered it on another device, it is under Orders."
        />
      </Screen>
    );
  }

  const changes = quote ? changesSince(seen, quote) : [];
  const errors = fieldErrorsOf(error);
  const canSubmit = isOnline && !poProblem && !isUnconfirmed && quote?.unavailable.length === 0;
  const wasOutdated = codeOf(error) === 'quote_changed';
  const verb =
    wasOutdated || changes.length > 0
      ? 'Confirm and submit'
      : quote?.needsApproval
        ? 'Submit for approval'
        : 'Submit order';
  const submit = (shown: Quote) => {
    setSeen(shown);
    const lines = shown.lines.map(({sku, qty, unitPriceCents}) => ({sku, qty, unitPriceCents}));
    const {totalCents, readyBy} = shown;
    const pickup = isPickup && {readyBy, collector};
    place({...request, ...values, ...pickup, lines, totalCents, cartVersion: cart.version});
  };

  const notes = (
    <>
      {!isOnline && (
        <Text variant="small" tone="quiet">
          Submitting needs a connection. What you typed is kept.
        </Text>
      )}
      {quote?.needsApproval && (
        <Text variant="small" tone="warning">
          This is over your {formatCents(profile.user.spendLimitCents)} limit, so it goes to{' '}
          {quote.approverName} for approval.
        </Text>
      )}
    </>
  );
  return (
    <Screen
      footer={
        <>
          <Unconfirmed place={place} />
          {isRefusal(error) && codeOf(error) !== 'invalid_input' && <RetryBanner error={error} />}
          {wasOutdated && store && quote?.readyBy && quote.unavailable.length === 0 ? (
            <Text variant="strong">
              It would now be ready by {timeAtStore(quote.readyBy, store)}.
            </Text>
          ) : null}
          {!isCramped && notes}
          <Button
            title={quote ? `${verb} · ${formatCents(quote.totalCents)}` : verb}
            disabled={!canSubmit}
            busy={isPending}
            onPress={() => quote && submit(quote)}
          />
        </>
      }>
      {/* With large text the footer would leave no room for the form. */}
      {isCramped && notes}
      <SyncFailure />
      <Notes tone="warning" title="Prices have changed" lines={changes} />
      {isPickup ? (
        <Section title="Pick up at">
          <PickupAt quoted={quoted}>
            <CollectorRow
              value={collector}
              onChange={named => dispatch(draftChanged({collector: named}))}
            />
          </PickupAt>
        </Section>
      ) : (
        <ShipTo addresses={profile.addresses} chosen={shipTo} error={errors.shipToId} />
      )}
      <Shortages quoted={quoted} />
      <Notes
        tone="brand"
        title="Stays in your cart"
        lines={leftInCart.map(({name, left}) => `${left} × ${name}`)}
      />
      <Billing profile={profile} errors={errors} />
      <Section title="Items">
        <Loaded query={query} skeleton={<Skeleton rows={1} />}>
          {({lines, subtotalCents, taxCents}) => (
            <>
              <OrderLines lines={lines} />
              <Totals subtotalCents={subtotalCents} taxCents={taxCents} />
            </>
          )}
        </Loaded>
      </Section>
    </Screen>
  );
}

export function CheckoutScreen() {
  const profile = useProfile();
  return profile.data ? (
    <CheckoutForm profile={profile.data} />
  ) : (
    <Screen>
      <Loaded query={profile} />
    </Screen>
  );
}
