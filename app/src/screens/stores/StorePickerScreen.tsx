import {useEffect, useMemo, useRef, useState} from 'react';
import {type FlatList, View} from 'react-native';
import {formatMiles} from '@supply/contract/distance';
import {Button} from '../../components/Button';
import {FilterChip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {Loaded} from '../../components/Loaded';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useRoom} from '../../hooks/use-room';
import type {ScreenProps} from '../../navigation/params';
import {setFulfillment} from '../../services/cart';
import {type StoreOffer, useStoreOffers} from '../../services/store-offers';
import {useMyStoreId} from '../../services/stores';
import {LocationNotice} from './components/LocationNotice';
import {OriginSearch} from './components/OriginSearch';
import {StoreCard} from './components/StoreCard';
import {StoreMap, STORES_IN_FRAME} from './components/StoreMap';
import {useOrigin} from './use-origin';
import {useWantedLines} from './use-wanted-lines';

/** On a shorter screen, or with large text, the map scrolls away to leave room for the list. */
const HEIGHT_FOR_FIXED_MAP = 640;

export function StorePickerScreen({navigation, route}: ScreenProps<'StorePicker'>) {
  const lines = useWantedLines(route.params);
  const whereabouts = useOrigin();
  const {origin} = whereabouts;
  const query = useStoreOffers(lines, origin);
  const myStoreId = useMyStoreId();
  const {height, fontScale, isCramped} = useRoom();
  const isTall = height / fontScale >= HEIGHT_FOR_FIXED_MAP;
  const list = useRef<FlatList<StoreOffer>>(null);
  const [isStockedOnly, setIsStockedOnly] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  /** A store tapped on the map heads the list, however far down it was. */
  const [raisedId, setRaisedId] = useState<string>();

  const originKey = `${origin?.lat},${origin?.lng}`;
  // Only a search starts afresh: a position that arrives late must not undo a choice.
  const searchKey = whereabouts.isSearch && originKey;
  useEffect(() => {
    setSelectedId(undefined);
    setRaisedId(undefined);
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchKey]);

  const offers = useMemo(
    () => query.data?.filter(offer => offer.hasEverything || !isStockedOnly) ?? [],
    [query.data, isStockedOnly],
  );
  const items = useMemo(
    () => [...offers].sort((a, b) => Number(b.id === raisedId) - Number(a.id === raisedId)),
    [offers, raisedId],
  );
  const selected =
    offers.find(offer => offer.id === selectedId) ??
    offers.slice(0, STORES_IN_FRAME).find(offer => offer.id === myStoreId) ??
    offers[0];

  const selectOnMap = (id: string) => {
    setSelectedId(id);
    setRaisedId(id);
    list.current?.scrollToOffset({offset: 0});
  };
  const choose = ({id}: StoreOffer) => {
    setFulfillment('pickup', id);
    navigation.goBack();
  };

  const map = origin && query.data && (
    <StoreMap key={originKey} {...{origin, offers, selected}} onSelect={selectOnMap} />
  );

  return (
    <ListScreen
      listRef={list}
      top={
        <>
          <OriginSearch {...whereabouts} />
          {isTall && map}
        </>
      }
      items={items}
      keyOf={offer => offer.id}
      renderItem={offer => (
        <StoreCard
          offer={offer}
          lines={lines}
          isSelected={offer === selected}
          isMine={offer.id === myStoreId}
          onSelect={setSelectedId}
        />
      )}
      onRefresh={query.refetch}
      before={
        <>
          {!isTall && map}
          {!whereabouts.isSearch && <LocationNotice status={whereabouts.positionStatus} />}
          {origin && (
            <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-2 pl-1">
              <Text role="heading" variant="label" tone="quiet" className="shrink">
                Near {origin.label}
              </Text>
              {lines.length > 0 && (
                <FilterChip
                  label="Has everything"
                  selected={isStockedOnly}
                  onPress={() => setIsStockedOnly(!isStockedOnly)}
                />
              )}
            </View>
          )}
          {origin ? <Loaded query={query} /> : whereabouts.isLoading && <Skeleton />}
        </>
      }
      empty={
        query.data && (
          <EmptyState
            icon="storefront-outline"
            title={isStockedOnly ? 'No store has everything' : 'No stores offer pickup'}
            message={
              isStockedOnly
                ? 'Choose a store and pick up what it has, or ship your order.'
                : 'Ship your order instead.'
            }
          />
        )
      }
      footer={
        selected && (
          <View className={isCramped ? 'gap-2' : 'flex-row items-center gap-3'}>
            <View className={isCramped ? '' : 'flex-1'}>
              <Text variant="title" numberOfLines={1}>
                {selected.name}
              </Text>
              {!isCramped && (
                <Text variant="small" tone="quiet" numberOfLines={1}>
                  {formatMiles(selected.miles)} away
                </Text>
              )}
            </View>
            <Button
              title="Pick up here"
              label={`Pick up here: ${selected.name}`}
              disabled={!selected.readyBy}
              onPress={() => choose(selected)}
            />
          </View>
        )
      }
    />
  );
}
