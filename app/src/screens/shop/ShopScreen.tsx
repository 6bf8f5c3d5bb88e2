import {useEffect, useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {PagedScreen} from '../../components/ListScreen';
import {ProductCard} from '../../components/product/ProductCard';
import {SearchBar} from '../../components/SearchBar';
import {useIsOnline} from '../../context/connectivity';
import {useDebounced} from '../../hooks/use-debounced';
import type {ScreenProps} from '../../navigation/params';
import {useSearch} from '../../services/catalog';

export function ShopScreen({route: {params}}: ScreenProps<'Shop'>) {
  const [typed, setTyped] = useState(params?.q ?? '');
  const results = useSearch({q: useDebounced(typed)});
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (params?.focus) {
      input.current?.focus();
    }
  }, [params?.focus]);
  return (
    <PagedScreen
      shopping
      query={results}
      top={
        <SearchBar
          ref={input}
          label="Search products"
          value={typed}
          onChangeText={setTyped}
          editable={useIsOnline()}
        />
      }
      keyOf={product => product.sku}
      renderItem={product => <ProductCard product={product} />}
      empty={
        <EmptyState
          icon="search-outline"
          title="Nothing found"
          message="Try fewer words, a SKU or a part number."
        />
      }
    />
  );
}
