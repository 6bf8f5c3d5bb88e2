import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useIsOnline} from '../context/connectivity';
import {useColors} from '../context/theme';

/** A `refreshControl` that spins only for a pull, not for refreshes behind the screen. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [isPulling, setIsPulling] = useState(false);
  const isOnline = useIsOnline();
  const {brand, card} = useColors();
  const onRefresh = () => {
    setIsPulling(true);
    void refresh?.().finally(() => setIsPulling(false));
  };
  return (
    refresh && (
      <RefreshControl
        refreshing={isPulling && isOnline}
        onRefresh={onRefresh}
        tintColor={brand}
        colors={[brand]}
        progressBackgroundColor={card}
      />
    )
  );
}
