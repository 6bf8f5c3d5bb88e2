import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import type {CounterOrder} from '@supply/contract/counter';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {SearchBar} from '../../../components/SearchBar';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {chime} from '../../../device/counter-page';
import {ApiError} from '../../../services/api-error';
import {useCounter} from '../../../services/counter';
import {matching} from '../../../utils/choice-search';
import {KeyForm} from './KeyForm';
import {OrderTicket} from './OrderTicket';

const GROUPS = [
  ['submitted', 'To pick'],
  ['ready_for_pickup', 'Waiting for the customer'],
  ['cancelled', 'Cancelled: do not pick'],
] as const;

function useChimeForNew(orders: CounterOrder[] | undefined) {
  const known = useRef<Set<string>>(undefined);
  useEffect(() => {
    if (
      orders?.some(({id, status}) => status === 'submitted' && known.current?.has(id) === false)
    ) {
      chime();
    }
    known.current = orders && new Set(orders.map(order => order.id));
  }, [orders]);
}

export function OrderQueue({
  storeKey,
  onNewKey,
}: {
  storeKey: string;
  onNewKey: (key: string) => void;
}) {
  const counter = useCounter(storeKey);
  const [sought, setSought] = useState('');
  const [isSoundTested, setIsSoundTested] = useState(false);
  useChimeForNew(counter.data?.items);
  if (counter.error instanceof ApiError && counter.error.status === 401) {
    return <KeyForm error={counter.error.message} onKey={onNewKey} />;
  }
  const matches = matching(counter.data?.items ?? [], sought, order => [
    order.number,
    order.buyerName,
    order.collectorName,
    order.companyName,
  ]);
  const testSound = () => {
    chime();
    setIsSoundTested(true);
  };
  return (
    <Screen>
      <Loaded query={counter}>
        {({store}) => (
          <>
            <View className="flex-row flex-wrap items-center justify-between gap-2 pl-1">
              <Text variant="heading">{store.name}</Text>
              <Button
                small
                variant={isSoundTested ? 'plain' : 'primary'}
                icon="volume-high-outline"
                title={isSoundTested ? 'Sound is on' : 'Turn sound on'}
                onPress={testSound}
              />
            </View>
            <SearchBar label="Name or order number" value={sought} onChangeText={setSought} />
            {matches.length === 0 && (
              <EmptyState
                icon="storefront-outline"
                title={sought ? 'No order matches' : 'No open orders'}
                message="New orders show here within 15 seconds."
              />
            )}
            {GROUPS.map(([status, title]) => {
              const orders = matches.filter(order => order.status === status);
              return (
                orders.length > 0 && (
                  <Section key={status} title={`${title} (${orders.length})`}>
                    {orders.map(order => (
                      <OrderTicket
                        key={order.id}
                        order={order}
                        storeKey={storeKey}
                        timeZone={store.timeZone}
                      />
                    ))}
                  </Section>
                )
              );
            })}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
