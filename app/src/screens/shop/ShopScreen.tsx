import {useEffect, useRef, useState} from 'react';
import {type FlatList, type TextInput, View} from 'react-native';
import type {SearchFilters, SearchHit} from '@supply/contract/search';
import {Banner} from '../../components/Banner';
import {PagedScreen} from '../../components/ListScreen';
import {ScanButton} from '../../components/product/ScanButton';
import {SearchBar} from '../../components/SearchBar';
import {useIsOnline} from '../../context/connectivity';
import {useDebounced} from '../../hooks/use-debounced';
import type {ScreenProps} from '../../navigation/params';
import {rememberSearch, useSearch} from '../../services/catalog';
import {useMyStore} from '../../services/stores';
import {Browse} from './components/Browse';
import {FilterBar} from './components/FilterBar';
import {NoResults} from './components/NoResults';
import {ResultCard} from './components/ResultCard';
import {ResultsHeader} from './components/ResultsHeader';
import {isFiltered} from './filters';

export function ShopScreen({route: {params}}: ScreenProps<'Shop'>) {
  const isOnline = useIsOnline();
  const myStore = useMyStore();
  const [typed, setTyped] = useState(params?.q ?? '');
  const [chosen, setChosen] = useState<SearchFilters>({category: params?.category});
  const change = (changes: SearchFilters) => setChosen(current => ({...current, ...changes}));
  const filters = {
    ...chosen,
    q: useDebounced(typed.trim()) || undefined,
    // The filter follows "my store" when that changes.
    storeId: chosen.storeId && myStore?.id,
  };
  const results = useSearch(filters);
  const shown = results.data?.pages[0];
  const shownFilters = shown?.filters ?? filters;
  const isBrowsing = !shownFilters.q && !isFiltered(shownFilters);

  const input = useRef<TextInput>(null);
  useEffect(() => {
    // Home's search bar starts a new search of the whole catalog.
    if (params?.focus || params?.q) {
      setTyped(params.q ?? '');
      setChosen({category: params.category});
    }
    if (params?.focus) {
      input.current?.focus();
    }
  }, [params?.focus, params?.q, params?.category]);

  const list = useRef<FlatList<SearchHit>>(null);
  const shownKey = JSON.stringify(shownFilters);
  useEffect(() => list.current?.scrollToOffset({offset: 0, animated: false}), [shownKey]);

  return (
    <PagedScreen
      shopping
      query={results}
      listRef={list}
      top={
        <>
          <View className="flex-row gap-2">
            <SearchBar
              ref={input}
              label="Search products"
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={() => rememberSearch(typed.trim())}
              editable={isOnline}
              className={`flex-1 ${isOnline ? '' : 'bg-raised'}`}
            />
            <ScanButton />
          </View>
          {isOnline && (
            <FilterBar
              filters={filters}
              onChange={change}
              facets={shown?.facets}
              total={shown?.total}
            />
          )}
        </>
      }
      before={
        <>
          {!isOnline && (
            <Banner
              tone="quiet"
              title="Search needs a connection"
              message="Your cart, lists and saved printers still work."
            />
          )}
          {shown && isBrowsing && isOnline && (
            <Browse categories={shown.facets.categories} onSearch={setTyped} />
          )}
          {shown && !isBrowsing && (
            <ResultsHeader reply={shown} filters={shown.filters} onChange={change} />
          )}
        </>
      }
      keyOf={hit => hit.sku}
      renderItem={hit => <ResultCard hit={hit} query={shownFilters.q} />}
      empty={<NoResults filters={shownFilters} onChange={change} onClear={() => setTyped('')} />}
    />
  );
}
